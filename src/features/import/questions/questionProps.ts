import type { ImportQuestion, QuestionKind } from '../../../domain/import/questions';

export interface QuestionProps<Kind extends QuestionKind> {
  question: ImportQuestion<Kind>;
  /** Receives `question` with another answer. */
  onChange: (question: ImportQuestion<Kind>) => void;
}
