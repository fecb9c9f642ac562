/** Greek letters that look Latin as capitals, and those that substance names also spell out. */
const GREEK_REPLACEMENTS: Partial<Record<string, string>> = {
  α: 'a',
  β: 'b',
  γ: 'gamma',
  δ: 'delta',
  ε: 'e',
  ζ: 'z',
  η: 'h',
  ι: 'i',
  κ: 'k',
  μ: 'm',
  ν: 'n',
  ο: 'o',
  ρ: 'p',
  ς: 'σ',
  τ: 't',
  υ: 'y',
  χ: 'x',
};

const PRINTABLE_ASCII = /^[ -~]*$/;

/** Returns `text` in lower case, without accents and with Greek look-alikes as Latin letters. */
export function foldLetters(text: string): string {
  if (PRINTABLE_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[α-ω]/g, (letter) => GREEK_REPLACEMENTS[letter] ?? letter);
}

/** Returns the form in which search compares text: folded letters, no spaces, no punctuation. */
export function foldText(text: string): string {
  return foldLetters(text).replace(/[\s\p{P}\p{Cf}]/gu, '');
}
