import type { MoodEntry } from '../schemas/moodEntry';

export interface TagInput {
  selectedTags: string[];
  /** The content of the "New tag" field. Commas separate several tags. */
  typedText: string;
}

/** Returns each tag once, most recently used first. `moodEntries` is newest first. */
export function listUsedTags(moodEntries: readonly MoodEntry[]): string[] {
  return [...new Set(moodEntries.flatMap(({ tags }) => tags))];
}

/**
 * Returns the selected tags followed by the typed ones. A typed tag that differs from a selected or
 * used tag only in case takes that spelling, so that statistics count them as one.
 */
export function resolveTags(
  { selectedTags, typedText }: TagInput,
  usedTags: readonly string[],
): string[] {
  const typedTags = typedText
    .split(',')
    .map((text) => text.trim().replace(/\s+/g, ' '))
    .filter((text) => text !== '');
  const tags = new Set(selectedTags);
  for (const typedTag of typedTags) {
    const knownTag = [...tags, ...usedTags].find(
      (tag) => tag.toLowerCase() === typedTag.toLowerCase(),
    );
    tags.add(knownTag ?? typedTag);
  }
  return [...tags];
}
