/** Joins the parts that are present and not empty into one accessible name. */
export function joinLabelParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
