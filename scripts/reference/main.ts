import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { buildReference } from './buildReference';
import classes from './classes.json';
import { doseWikiSchema } from './doseWiki';
import { medicinesSchema } from './medicines';
import overridesJson from './overrides.json';
import { overridesSchema } from './overridesSchema';
import { psychonautWikiSchema } from './psychonautWikiSchema';
import searchTerms from './searchTerms.json';
import { serializeReference } from './serializeReference';

const OUTPUT_PATH = path.join(__dirname, '../../assets/reference.json');

function readSource<Data>(filePath: string, schema: z.ZodType<Data>): Data {
  const result = schema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    throw new Error(`${filePath} does not match its schema:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

const [psychonautWikiPath, medicinesPath, doseWikiPath] = process.argv.slice(2);
if (psychonautWikiPath === undefined || medicinesPath === undefined || doseWikiPath === undefined) {
  console.error(
    'Usage: npm run reference:build -- PSYCHONAUTWIKI_PATH MEDICINES_PATH DOSEWIKI_PATH',
  );
  process.exit(2);
}

try {
  const reference = buildReference(
    {
      wikiEntries: readSource(psychonautWikiPath, psychonautWikiSchema).substances,
      medicineList: readSource(medicinesPath, medicinesSchema),
      doseWikiRecords: readSource(doseWikiPath, doseWikiSchema).records,
    },
    overridesSchema.parse({ ...overridesJson, classes, searchTerms }),
  );
  writeFileSync(OUTPUT_PATH, serializeReference(reference));

  const { substances } = reference;
  const countWithRoutes = substances.filter(({ routes }) => routes.length > 0).length;
  console.log(
    `Wrote ${substances.length} substances, ${countWithRoutes} with route data, to ${OUTPUT_PATH}`,
  );
} catch (error) {
  console.error('Cannot build the reference');
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exit(1);
}
