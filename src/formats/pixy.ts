import { z } from 'zod';
import type { ImportedMoodEntry } from '../domain/import/importedJournal';
import type { ReasonCounts } from '../domain/import/reasons';
import { findTimeLimitViolation } from '../domain/import/timeLimits';
import type { MoodLevel } from '../domain/schemas/moodEntry';
import { countDaysBetween, type LocalDate } from '../domain/time/localDate';
import { getLocalDate } from '../domain/time/localTime';
import { flatMapInBatches } from '../lib/progress';
import { parseDateTime } from './fields/time';
import type { JsonFormat, ParseOptions } from './format';
import {
  countDropped,
  droppedValueSchema,
  externalDateSchema,
  externalIdSchema,
  hasKey,
  parseOrSkip,
  parseStructure,
  recordListSchema,
} from './jsonRecords';

const SOURCE = 'Pixy';

const ratingSchema = z.enum([
  'extremely_bad',
  'very_bad',
  'bad',
  'neutral',
  'good',
  'very_good',
  'extremely_good',
]);

const LEVELS_BY_RATING: Record<z.infer<typeof ratingSchema>, MoodLevel> = {
  extremely_bad: 1,
  very_bad: 1,
  bad: 2,
  neutral: 3,
  good: 4,
  very_good: 5,
  extremely_good: 5,
};

const LEVELS_BY_SLEEP_QUALITY = new Map<unknown, MoodLevel>([
  ['very_bad', 1],
  ['bad', 2],
  ['neutral', 3],
  ['good', 4],
  ['very_good', 5],
]);

const tagSchema = z
  .object({
    id: externalIdSchema.nullish(),
    title: z.string().nullish(),
    name: z.string().nullish(),
  })
  .transform(({ id, title, name }) => ({ id, title: title ?? name }));
type Tag = z.infer<typeof tagSchema>;

/** Older files key `items` by date or ID, and keep the tags in `settings`. */
const fileSchema = z.object({
  items: z.preprocess(
    (items) => (typeof items === 'object' && items !== null ? Object.values(items) : items),
    recordListSchema,
  ),
  tags: z.array(tagSchema).nullish(),
  settings: z.object({ tags: z.array(tagSchema).nullish() }).nullish(),
});

const itemSchema = z.object({
  date: externalDateSchema,
  dateTime: z.string().nullish(),
  rating: ratingSchema,
  message: z.string().nullish(),
  tags: z.array(tagSchema).nullish(),
  emotions: z.array(z.string()).nullish(),
  sleep: z.unknown().optional(),
  people: droppedValueSchema,
  photos: droppedValueSchema,
  location: droppedValueSchema,
  menstruation: droppedValueSchema,
});

/** A time zone explains a difference of one day. Beyond that, Pixy shows the date of `timeMs`. */
function resolveDate(date: LocalDate, timeMs: number, timeZone: string): LocalDate {
  const localDate = getLocalDate(timeMs, timeZone);
  return Math.abs(countDaysBetween(date, localDate)) > 1 ? localDate : date;
}

function countDroppedValues(item: z.infer<typeof itemSchema>, counts: ReasonCounts): void {
  countDropped(counts, 'person', item.people);
  countDropped(counts, 'attachment', item.photos);
  countDropped(counts, 'location', item.location);
  countDropped(counts, 'menstruation', item.menstruation);
}

/** Counts an unknown quality as dropped. */
function convertSleep(sleep: unknown, counts: ReasonCounts): MoodLevel | undefined {
  const quality = hasKey(sleep, 'quality') ? sleep.quality : null;
  const level = LEVELS_BY_SLEEP_QUALITY.get(quality);
  if (level === undefined) {
    countDropped(counts, 'scaleValue', quality);
  }
  return level;
}

function convertItem(
  item: z.infer<typeof itemSchema>,
  titlesByTagId: ReadonlyMap<Tag['id'], Tag['title']>,
  { nowMs, timeZone }: ParseOptions,
): ImportedMoodEntry {
  const time = parseDateTime(item.dateTime ?? '', timeZone);
  const hasValidTime = 'value' in time && findTimeLimitViolation(time.value.timeMs, nowMs) === null;
  const tags = (item.tags ?? []).flatMap(({ id, title }) => titlesByTagId.get(id) ?? title ?? []);
  const emotions = (item.emotions ?? []).map((key) => key.replaceAll('_', ' '));
  return {
    date: hasValidTime ? resolveDate(item.date, time.value.timeMs, timeZone) : item.date,
    mood: LEVELS_BY_RATING[item.rating],
    tags: [...tags, ...emotions],
    note: item.message ?? '',
    sortKey: hasValidTime ? time.value.timeMs : 0,
  };
}

export const pixyFormat: JsonFormat = {
  matchesJson: (json) => hasKey(json, 'items') && hasKey(json, 'settings'),

  async parseJson(json, options) {
    const { items, tags, settings } = parseStructure(fileSchema, json, SOURCE);
    const allTags = [...(settings?.tags ?? []), ...(tags ?? [])];
    const titlesByTagId = new Map(allTags.map(({ id, title }) => [id, title]));
    const counts: ReasonCounts = {};
    const moodEntries = await flatMapInBatches(
      items,
      (record) =>
        parseOrSkip(itemSchema, record, counts).map((item) => {
          countDroppedValues(item, counts);
          const sleep = convertSleep(item.sleep, counts);
          return { ...convertItem(item, titlesByTagId, options), sleep };
        }),
      options.onProgress,
    );
    return { source: SOURCE, experiences: [], moodEntries, counts };
  },
};
