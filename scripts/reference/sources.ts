import type { ReferenceFile } from '../../src/domain/schemas/reference';

/** The date on which the newest of the three datasets was fetched. */
export const REFERENCE_VERSION = '2026-12-31';

export const ATTRIBUTION: ReferenceFile['attribution'] = {
  figureSources: {
    psychonautwiki: {
      name: 'PsychonautWiki',
      licenseName: 'CC BY-SA 4.0',
      credit:
        'Substances, figures and combination lists by the PsychonautWiki contributors: ' +
        'psychonautwiki.org. License: creativecommons.org/licenses/by-sa/4.0',
    },
    dosewiki: {
      name: 'dose.wiki',
      licenseName: 'CC0 1.0',
      credit: 'Further substances and figures.',
    },
  },
  medicineSources: [
    {
      name: 'openFDA, FDA GSRS, Wikidata and Juriscription',
      licenseName: 'CC0 1.0',
      credit: 'Names and brands of medicines.',
    },
    {
      name: 'AHRQ MEPS 2023',
      licenseName: 'Public domain',
      credit: 'The most prescribed medicines in the US.',
    },
    {
      name: 'NHSBSA PCA 2025/26',
      licenseName: 'OGL 3.0',
      credit:
        'The most prescribed medicines in England. Contains public sector information licensed ' +
        'under the Open Government Licence v3.0.',
    },
    {
      name: 'DailyMed',
      licenseName: 'NLM terms',
      credit:
        'Facts from US drug labels. Source: National Library of Medicine (DailyMed). This extract ' +
        'may not reflect current labels. Model-extracted, not medically reviewed.',
    },
  ],
  changes:
    'Adapted for this app: units were converted, some entries and figures were removed or ' +
    'shared between entries, and names, classes and usual routes were corrected or added. The ' +
    'changes are model-curated. The reference is incomplete and not medically reviewed.',
};
