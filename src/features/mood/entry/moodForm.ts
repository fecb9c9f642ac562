import { z } from 'zod';
import type { MoodEntryFields } from '../../../domain/mood/moodEntries';
import { resolveTags, type TagInput } from '../../../domain/mood/tags';
import { localDateSchema, noteSchema } from '../../../domain/schemas/fields';
import {
  MOOD_LEVELS,
  moodEntrySchema,
  moodLevelSchema,
  type MoodLevel,
} from '../../../domain/schemas/moodEntry';
import type { LocalDate } from '../../../domain/time/localDate';

export interface MoodFormValues {
  date: LocalDate;
  mood: MoodLevel | null;
  sleep: MoodLevel | null;
  craving: MoodLevel | null;
  tags: TagInput;
  note: string;
}

export type MoodFormOutput = Omit<MoodEntryFields, 'id'>;

/** An unrated scale is null in the form, which would replace undefined with the default value. */
const optionalLevelSchema = moodLevelSchema.nullable().transform((level) => level ?? undefined);

export function createMoodFormSchema(
  maximumDate: LocalDate,
  usedTags: readonly string[],
): z.ZodType<MoodFormOutput, MoodFormValues> {
  return z.object({
    date: localDateSchema.refine((date) => date <= maximumDate, 'The date can’t be in the future'),
    mood: z.literal(MOOD_LEVELS, 'Choose a mood'),
    sleep: optionalLevelSchema,
    craving: optionalLevelSchema,
    tags: z
      .object({ selectedTags: z.array(z.string()), typedText: z.string() })
      .transform((input) => resolveTags(input, usedTags))
      // A pipe would report a tag's issue under its array index, which is not a form field.
      .superRefine((tags, context) => {
        const { error } = moodEntrySchema.shape.tags.safeParse(tags);
        error?.issues.forEach(({ message }) => context.addIssue(message));
      }),
    note: z.string().trim().pipe(noteSchema),
  });
}
