const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Never pass a unit: upper-case `µg` looks like `MG`. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns `a, b and c`, without the phrases that are false. */
export function joinPhrases(phrases: readonly (string | false)[]): string {
  const texts = phrases.filter(Boolean);
  return [texts.slice(0, -1).join(', '), texts.at(-1)].filter(Boolean).join(' and ');
}

export function pluralize(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return count === 1 ? singular : plural;
}

/** Ends text that is longer than `maxLength` with an ellipsis. Never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

/** Returns text such as `pill 2`. It shortens `name` so that the result fits `maxLength`. */
export function appendOrdinal(name: string, ordinal: number, maxLength: number): string {
  const suffix = ` ${ordinal}`;
  return name.slice(0, maxLength - suffix.length) + suffix;
}
