import { z } from 'zod';
import type { ReasonCounts } from '../../domain/import/reasons';
import { assertRecordCount } from '../../domain/journal/limits';
import { groupBy } from '../../lib/arrays/groupBy';
import { flatMapInBatches } from '../../lib/progress';
import { UserFacingError } from '../../lib/userFacingError';
import type { JsonFormat } from '../format';
import {
  countDropped,
  droppedValueSchema,
  hasKey,
  parseOrSkip,
  parseStructure,
  recordListSchema,
} from '../jsonRecords';
import { parseSubstanceColors } from './colors';
import { unitDefinitionSchema } from './customUnits';
import { parseExperience } from './experiences';

const SOURCE = 'PsychonautWiki Journal';

const fileSchema = z.object({
  exportSource: z.string().nullish(),
  experiences: recordListSchema,
  /** Only in the flat layout. */
  ingestions: recordListSchema,
  customUnits: recordListSchema,
  substanceCompanions: recordListSchema.catch([]),
  customSubstances: recordListSchema.catch([]),
  tags: droppedValueSchema,
});

const nonEmptySchema = z.union([z.string().min(1), z.array(z.unknown()).min(1)]);

function hasJournalExperience(json: unknown): boolean {
  return (
    hasKey(json, 'experiences') &&
    Array.isArray(json.experiences) &&
    json.experiences.some((record) => hasKey(record, 'sortDate') || hasKey(record, 'creationDate'))
  );
}

/** Converts the flat layout. Ingestions whose experience is missing get an untitled one. */
function nestIngestions(
  experiences: readonly unknown[],
  ingestions: readonly unknown[],
): unknown[] {
  const ingestionsByExperienceId = groupBy(ingestions, (record) =>
    hasKey(record, 'experienceId') ? record.experienceId : null,
  );
  const nestedExperiences = experiences.map((record) => {
    if (!hasKey(record, 'id')) {
      return record;
    }
    const ownIngestions = ingestionsByExperienceId.get(record.id);
    ingestionsByExperienceId.delete(record.id);
    return { ...record, ingestions: ownIngestions };
  });
  const orphanGroups = [...ingestionsByExperienceId.values()];
  return [...nestedExperiences, ...orphanGroups.map((orphans) => ({ ingestions: orphans }))];
}

function countDroppedValues(file: z.infer<typeof fileSchema>, counts: ReasonCounts): void {
  const hasDetails = (record: unknown): boolean =>
    ['description', 'note', 'roaInfos'].some(
      (key) => hasKey(record, key) && nonEmptySchema.safeParse(record[key]).success,
    );
  const definitions = [...file.customSubstances, ...file.customUnits];
  countDropped(counts, 'substanceDetails', definitions.filter(hasDetails));
  countDropped(counts, 'journalTag', file.tags);
}

/** The flat, legacy and modern layouts, which Piru and the forks of Journal write too. */
export const psychonautWikiFormat: JsonFormat = {
  matchesJson: (json) =>
    hasKey(json, 'exportSource') ||
    hasKey(json, 'substanceCompanions') ||
    hasJournalExperience(json),

  async parseJson(json, { onProgress }) {
    const file = parseStructure(fileSchema, json, SOURCE);
    if (file.exportSource?.includes('Custom Substances')) {
      throw new UserFacingError(
        'This file has only custom substances, and no history. Export the whole journal instead.',
      );
    }
    assertRecordCount('experiences', file.experiences.length);
    const counts: ReasonCounts = {};
    const definitionsById = new Map(
      file.customUnits
        .flatMap((record) => parseOrSkip(unitDefinitionSchema, record, counts))
        .map((definition) => [definition.id, definition]),
    );
    const context = { definitionsById, counts, ingestionCount: 0 };
    const isFlat = file.ingestions.length > 0;
    const experiences = await flatMapInBatches(
      isFlat ? nestIngestions(file.experiences, file.ingestions) : file.experiences,
      (record) => parseExperience(record, context),
      onProgress,
    );
    countDroppedValues(file, counts);
    const substanceColors = parseSubstanceColors(file.substanceCompanions, counts);
    return { source: SOURCE, experiences, moodEntries: [], counts, substanceColors };
  },
};
