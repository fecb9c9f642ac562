import type { ReferenceFile } from '../../src/domain/schemas/reference';

/** Writes one substance a line, so the diff of a refresh shows which substances changed. */
export function serializeReference({ substances, ...header }: ReferenceFile): string {
  return [
    '{',
    ...Object.entries(header).map(([key, value]) => `  "${key}": ${JSON.stringify(value)},`),
    '  "substances": [',
    substances.map((substance) => `    ${JSON.stringify(substance)}`).join(',\n'),
    '  ]',
    '}\n',
  ].join('\n');
}
