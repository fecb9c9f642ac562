import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { buildReference } from './buildReference';
import { datasetSchema } from './datasetSchema';
import overridesJson from './overrides.json';
import { overridesSchema } from './overridesSchema';
import { serializeReference } from './serializeReference';

const OUTPUT_PATH = path.join(__dirname, '../../assets/reference.json');

function writeReference(exportPath: string): void {
  const dataset = datasetSchema.parse(JSON.parse(readFileSync(exportPath, 'utf8')));
  const reference = buildReference(dataset.substances, overridesSchema.parse(overridesJson));
  writeFileSync(OUTPUT_PATH, serializeReference(reference));

  const { substances } = reference;
  const countWithRoutes = substances.filter(({ routes }) => routes.length > 0).length;
  console.log(
    `Wrote ${substances.length} substances, ${countWithRoutes} with route data, to ${OUTPUT_PATH}`,
  );
}

const exportPath = process.argv[2];
if (exportPath === undefined) {
  console.error('Usage: npm run reference:build -- EXPORT_PATH');
  process.exit(2);
}

try {
  writeReference(exportPath);
} catch (error) {
  console.error(`Cannot build the reference from ${exportPath}`);
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exit(1);
}
