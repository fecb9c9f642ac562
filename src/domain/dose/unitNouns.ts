interface NounForms {
  singular: string;
  plural: string;
}

// Only listed words are inflected. A rule would turn “Zigaretten” into “Zigarettens”.
const NOUNS = `
  ampoule bag balloon bar beer blotter blunt bong bottle bowl brownie bump can canister cap capsule
  cappuccino cart cartridge charger chocolate cider cig cigar cigarette cigarillo cocktail coffee
  cola cone cookie cup dab dose drag drink drop dropper edible espresso film glass gum gummy hit
  injection joint lager latte leaf line lozenge measure mug mushroom pack packet patch piece pill
  pinch pint pipe pod portion pouch puff pump rollie sachet schooner scoop seed seltzer serving shot
  sip slice sniff spliff spoon spoonful spray square stick strip tab tablespoon tablet tea teaspoon
  toke truffle unit vape vial wine`
  .trim()
  .split(/\s+/);

const IRREGULAR_PLURALS: Partial<Record<string, string>> = {
  glass: 'glasses',
  gummy: 'gummies',
  leaf: 'leaves',
  patch: 'patches',
  pinch: 'pinches',
  pouch: 'pouches',
};

/** Splits `large cup of tea` into its modifier, its noun and the rest. */
const UNIT_NAME_PARTS =
  /^((?:small|medium|large|big|single|double|light|strong|energy) )?([a-z]+)( of .+)?$/i;

function getPlural(noun: string): string {
  return IRREGULAR_PLURALS[noun] ?? `${noun}s`;
}

/** Accepts either form, and keeps its first letter's case. Returns null for an unlisted noun. */
export function findNounForms(unitName: string): NounForms | null {
  const [, modifier = '', word = '', suffix = ''] = UNIT_NAME_PARTS.exec(unitName) ?? [];
  const lowerCaseWord = word.toLowerCase();
  const noun = NOUNS.find((item) => item === lowerCaseWord || getPlural(item) === lowerCaseWord);
  if (noun === undefined) {
    return null;
  }
  const toUnitName = (form: string): string => modifier + word.charAt(0) + form.slice(1) + suffix;
  return { singular: toUnitName(noun), plural: toUnitName(getPlural(noun)) };
}
