import type { ImportQuestion, QuestionKind } from '../../../domain/import/questions';

export interface QuestionProps<Kind extends QuestionKind> {
  question: ImportQuestion<Kind>;
  /** Receives `question` with another answer. */
  onChange: (question: ImportQuestion<Kind>) => void;
}

export interface QuestionText {
  title: string;
  message: string;
  submitLabel?: string;
  /** The preview's row for the question. */
  summary: { label: string; value?: string; description?: string };
}
