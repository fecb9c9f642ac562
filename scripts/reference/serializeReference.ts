import { isDeepStrictEqual } from 'node:util';
import type { ReferenceFile, ReferenceSubstance } from '../../src/domain/schemas/reference';
import { SUBSTANCE_DEFAULTS } from '../../src/domain/substances/referenceDefaults';

const DEFAULTS_BY_FIELD = new Map(Object.entries(SUBSTANCE_DEFAULTS));

function serializeSubstance(substance: ReferenceSubstance): string {
  const entries = Object.entries(substance).filter(
    ([field, value]) => !isDeepStrictEqual(value, DEFAULTS_BY_FIELD.get(field)),
  );
  return JSON.stringify(Object.fromEntries(entries));
}

/** Writes one substance a line, so the diff of a refresh shows which substances changed. */
export function serializeReference({ substances, ...header }: ReferenceFile): string {
  return [
    '{',
    ...Object.entries(header).map(([key, value]) => `  "${key}": ${JSON.stringify(value)},`),
    '  "substances": [',
    substances.map((substance) => `    ${serializeSubstance(substance)}`).join(',\n'),
    '  ]',
    '}\n',
  ].join('\n');
}
