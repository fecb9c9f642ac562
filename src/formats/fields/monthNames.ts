/** English, German, French and Italian. */
const MONTH_NAMES = [
  ['january', 'januar', 'janvier', 'gennaio'],
  ['february', 'februar', 'février', 'febbraio'],
  ['march', 'märz', 'mars', 'marzo'],
  ['april', 'april', 'avril', 'aprile'],
  ['may', 'mai', 'mai', 'maggio'],
  ['june', 'juni', 'juin', 'giugno'],
  ['july', 'juli', 'juillet', 'luglio'],
  ['august', 'august', 'août', 'agosto'],
  ['september', 'september', 'septembre', 'settembre'],
  ['october', 'oktober', 'octobre', 'ottobre'],
  ['november', 'november', 'novembre', 'novembre'],
  ['december', 'dezember', 'décembre', 'dicembre'],
];

/** Returns the numbers of the months that have a name starting with `prefix`. */
export function findMonths(prefix: string): number[] {
  return MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(prefix.toLowerCase())) ? index + 1 : [],
  );
}
