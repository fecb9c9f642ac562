import { groupBy } from '../../lib/arrays/groupBy';
import type { MoodEntry } from '../schemas/moodEntry';

export interface TagInput {
  selectedTags: string[];
  /** The content of the "New tag" field. See `splitTags`. */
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

/** Splits at commas, except between two digits: `Schlaf 5,5h` is one tag. */
export function splitTags(text: string): string[] {
  return text
    .split(/(?<!\d),|,(?!\d)/)
    .map((tag) => tag.trim().replace(/\s+/g, ' '))
    .filter((tag) => tag !== '');
}

/** Returns the selected tags, then the typed ones in the spelling of a selected or used tag. */
export function resolveTags(
  { selectedTags, typedText }: TagInput,
  usedTags: readonly string[],
): string[] {
  const tags = new Set(selectedTags);
  for (const typedTag of splitTags(typedText)) {
    const knownTag = [...tags, ...usedTags].find((tag) => getTagKey(tag) === getTagKey(typedTag));
    tags.add(knownTag ?? typedTag);
  }
  return [...tags];
}
