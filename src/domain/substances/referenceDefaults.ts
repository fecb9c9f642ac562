import type { ReferenceSubstance } from '../schemas/reference';

/** `assets/reference.json` omits each field of a substance that has the value given here. */
export const SUBSTANCE_DEFAULTS = {
  brands: [],
  searchTerms: [],
  wellKnownRank: null,
  classNames: [],
  doseBasis: null,
  defaultUnit: null,
  parentId: null,
  ingredientIds: [],
  isMedicine: false,
  usageType: 'occasional',
  groups: [],
  interactions: { dangerous: [], unsafe: [], uncertain: [] },
  usualRoutes: [],
} satisfies Partial<ReferenceSubstance>;
