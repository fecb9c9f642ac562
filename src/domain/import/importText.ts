import { truncateText } from '../../lib/text/transformText';
import { MAX_NOTE_LENGTH } from '../schemas/fields';
import { addCount, type ReasonCounts } from './reasons';

/** Joins the paragraphs that are present and not empty. */
export function joinParagraphs(paragraphs: readonly (string | null | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

const WRITTEN_NAME_PARAGRAPH = /(?:^|\n\n)Logged as .*$/;

/** Adds the name that a file has for a substance to an ingestion's note. */
export function appendWrittenName(note: string, writtenName: string): string {
  return joinParagraphs([note, `Logged as ${writtenName}`]);
}

export function removeWrittenName(note: string): string {
  return note.replace(WRITTEN_NAME_PARAGRAPH, '');
}

export function truncateNote(note: string, counts: ReasonCounts): string {
  if (note.length > MAX_NOTE_LENGTH) {
    addCount(counts, 'shortenedNote');
  }
  return truncateText(note, MAX_NOTE_LENGTH);
}
