import { groupBy } from '../../lib/arrays/groupBy';
import type { MoodEntry } from '../schemas/moodEntry';

export interface TagInput {
  selectedTags: string[];
  /** The content of the "New tag" field. Commas separate several tags. */
  typedText: string;
}

/** Tags that differ only in case are one tag. An import can add a second spelling. */
export function getTagKey(tag: string): string {
  return tag.toLowerCase();
}

/** Returns each tag once, in the order and the spelling of its first occurrence. */
export function listDistinctTags(entries: readonly Pick<MoodEntry, 'tags'>[]): string[] {
  const spellings = [...new Set(entries.flatMap(({ tags }) => tags))];
  return [...groupBy(spellings, getTagKey).values()].map(([firstSpelling]) => firstSpelling);
}

/** Returns the selected tags, then the typed ones in the spelling of a selected or used tag. */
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
    const knownTag = [...tags, ...usedTags].find((tag) => getTagKey(tag) === getTagKey(typedTag));
    tags.add(knownTag ?? typedTag);
  }
  return [...tags];
}
