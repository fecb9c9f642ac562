import { MAX_NOTE_LENGTH } from '../schemas/fields';
import { addCount, type ReasonCounts } from './reasons';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Joins the paragraphs that are present and not empty. */
export function joinParagraphs(paragraphs: readonly (string | null | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Ends text that is longer than `maxLength` with an ellipsis. Never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

export function truncateNote(note: string, counts: ReasonCounts): string {
  if (note.length > MAX_NOTE_LENGTH) {
    addCount(counts, 'shortenedNote');
  }
  return truncateText(note, MAX_NOTE_LENGTH);
}
