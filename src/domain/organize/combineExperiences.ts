import { UserFacingError } from '../../lib/userFacingError';
import { joinParagraphs } from '../import/importText';
import type { Experience } from '../schemas/experience';
import { MAX_NOTE_LENGTH } from '../schemas/fields';

/** True if the user gave `experience` a title, notes, a rating or a star. */
export function hasReflection({ title, notes, rating, isFavorite }: Experience): boolean {
  return title !== '' || notes !== '' || rating !== null || isFavorite;
}

/** Returns `target` with all that `source` holds. A second title or rating goes into the notes. */
export function combineExperiences(target: Experience, source: Experience): Experience {
  const title = target.title || source.title;
  const rating = target.rating ?? source.rating;
  const sourceLines = [
    source.title !== title && source.title,
    source.rating !== null && source.rating !== rating && `Rated ${source.rating} of 5`,
    source.notes,
  ];
  const notes = joinParagraphs([target.notes, sourceLines.filter(Boolean).join('\n')]);
  if (notes.length > MAX_NOTE_LENGTH) {
    throw new UserFacingError(
      'Together their notes have over 10,000 characters. Shorten one of them first.',
    );
  }
  return {
    ...target,
    title,
    notes,
    rating,
    isFavorite: target.isFavorite || source.isFavorite,
    ingestions: [...target.ingestions, ...source.ingestions],
    timedNotes: [...target.timedNotes, ...source.timedNotes],
  };
}
