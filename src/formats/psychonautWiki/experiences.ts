import { z } from 'zod';
import type { ImportedExperience, ImportedTimedNote } from '../../domain/import/importedJournal';
import { joinParagraphs } from '../../domain/import/importText';
import type { ReasonCounts } from '../../domain/import/reasons';
import type { Intensity } from '../../domain/schemas/timedNote';
import {
  countDropped,
  droppedValueSchema,
  externalNumberSchema,
  parseOrSkip,
  recordListSchema,
} from '../jsonRecords';
import type { FileContext } from './doses';
import { parseIngestion } from './ingestions';

/** Some iOS versions wrote a rating's time as seconds since 2001, which is below this value. */
const MIN_RATING_TIME_MS = 1e11;
const APPLE_EPOCH_MS = Date.UTC(2001, 0);

const optionSchema = z.enum(['minus', 'plusminus', 'plus', 'twoplus', 'threeplus', 'fourplus']);

/** The Shulgin scale measures intensity, so it never becomes an experience's rating. */
const SHULGIN_SCALE: Record<
  z.infer<typeof optionSchema>,
  { symbol: string; intensity: Intensity }
> = {
  minus: { symbol: '−', intensity: 0 },
  plusminus: { symbol: '±', intensity: 1 },
  plus: { symbol: '+', intensity: 2 },
  twoplus: { symbol: '++', intensity: 3 },
  threeplus: { symbol: '+++', intensity: 4 },
  fourplus: { symbol: '++++', intensity: 5 },
};

const ratingSchema = z.object({
  /** Journal writes `twoPlus`, and Piru writes `TWO_PLUS`. */
  option: z
    .string()
    .transform((option) => option.replaceAll('_', '').toLowerCase())
    .pipe(optionSchema),
  /** Absent on the overall rating. */
  time: externalNumberSchema.nullish(),
});
type ShulginRating = z.infer<typeof ratingSchema>;

const fileTimedNoteSchema = z.compile(
  z.object({ time: externalNumberSchema, note: z.string().trim(), photos: droppedValueSchema }),
);

const recordSchema = z.compile(
  z.object({
    title: z.string().nullish(),
    text: z.string().nullish(),
    isFavorite: z.boolean().nullish(),
    location: z.object({ name: z.string().nullish(), latitude: droppedValueSchema }).nullish(),
    ingestions: recordListSchema,
    ratings: recordListSchema,
    timedNotes: recordListSchema,
  }),
);

function parseTimedNote(json: unknown, counts: ReasonCounts): ImportedTimedNote[] {
  const record = parseOrSkip(fileTimedNoteSchema, json, counts)[0];
  countDropped(counts, 'attachment', record?.photos);
  return record?.note ? [{ timeMs: record.time, text: record.note, intensity: null }] : [];
}

function convertTimedRating({ option, time }: ShulginRating): ImportedTimedNote[] {
  if (!time) {
    return [];
  }
  const timeMs = time < MIN_RATING_TIME_MS ? APPLE_EPOCH_MS + time * 1000 : time;
  return [{ timeMs, text: '', intensity: SHULGIN_SCALE[option].intensity }];
}

function describeOverallRating({ option, time }: ShulginRating): string | null {
  return time ? null : `Overall intensity: ${SHULGIN_SCALE[option].symbol}`;
}

export function parseExperience(json: unknown, context: FileContext): ImportedExperience[] {
  const { counts } = context;
  return parseOrSkip(recordSchema, json, counts).map((record) => {
    countDropped(counts, 'location', record.location?.latitude);
    const ratings = record.ratings.flatMap((item) => parseOrSkip(ratingSchema, item, counts));
    return {
      title: record.title?.trim() ?? '',
      notes: joinParagraphs([
        record.text,
        record.location?.name ? `Location: ${record.location.name}` : null,
        ...ratings.map(describeOverallRating),
      ]),
      isFavorite: record.isFavorite ?? false,
      ingestions: record.ingestions.flatMap((item) => parseIngestion(item, context)),
      timedNotes: record.timedNotes
        .flatMap((item) => parseTimedNote(item, counts))
        .concat(ratings.flatMap(convertTimedRating)),
    };
  });
}
