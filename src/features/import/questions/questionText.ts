import type { DateFieldOrder, ImportQuestion } from '../../../domain/import/questions';
import { pluralize } from '../../../lib/text/transformText';
import type { Formatter } from '../../../locale/formatter';
import { describeDifferences } from '../differences/differenceText';
import type { QuestionText } from './questionProps';

export const DATE_ORDER_LABELS: Record<DateFieldOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

function describeChosenCount(values: readonly unknown[], { formatInteger }: Formatter): string {
  const chosenCount = values.filter((value) => value !== null).length;
  return `${formatInteger(chosenCount)} of ${formatInteger(values.length)} chosen`;
}

export function describeQuestion(question: ImportQuestion, formatter: Formatter): QuestionText {
  switch (question.kind) {
    case 'columns': {
      const { columns } = question;
      const usedCount = columns.filter(({ field }) => field !== 'ignored').length;
      return {
        title: 'Which column is which?',
        message: 'Tap a column to change how it is imported.',
        summary: { label: 'Columns', value: `${usedCount} of ${columns.length} used` },
      };
    }
    case 'splitDose': {
      const labels = { oneCell: 'One number', twoCells: 'Two cells' };
      const text = `“${question.example.doseText},${question.example.nextText}”`;
      return {
        title: `Is ${text} one dose?`,
        message:
          'This file also uses commas between cells. Your answer applies to all rows like it.',
        summary: {
          label: `Doses like ${text}`,
          value: question.answer ? labels[question.answer] : undefined,
        },
      };
    }
    case 'dateOrder':
      return {
        title: `Which date is ${question.example.text}?`,
        message: 'Your answer applies to all dates like it.',
        summary: {
          label: 'Dates',
          value: question.answer ? DATE_ORDER_LABELS[question.answer] : undefined,
        },
      };
    case 'firstYear':
      return {
        title: 'In which year does it start?',
        message: 'The dates have no year. The rows are read in date order, also across New Year.',
        summary: { label: 'First year', value: question.answer?.toString() },
      };
    case 'decimalSeparator': {
      const { example, readings } = question;
      const reading = readings.find(({ answer }) => answer === question.answer);
      return {
        title: `How much is ${example.text}?`,
        message: 'Your answer applies to all doses like it.',
        summary: {
          label: `Doses like “${example.text}”`,
          value: reading && formatter.formatNumber(reading.value),
        },
      };
    }
    case 'doseUnits':
      return {
        title: 'Which unit is it?',
        message:
          'These doses have no unit. Unless you choose one, they are imported as unknown, with the number in the note.',
        summary: {
          label: 'Units',
          value: describeChosenCount(
            question.substances.map(({ unit }) => unit),
            formatter,
          ),
        },
      };
    case 'unreadableRows': {
      const rowCount = question.rows.length;
      return {
        title: `${formatter.formatCount(rowCount, 'row')} can’t be read`,
        message: `Skip ${pluralize(rowCount, 'it', 'them')}, or correct the file and choose it again.`,
        submitLabel: `Skip ${formatter.formatCount(rowCount, 'row')}`,
        summary: {
          label: 'Unreadable rows',
          value: `${formatter.formatInteger(rowCount)} skipped`,
        },
      };
    }
    case 'substances': {
      const nameCount = question.matches.filter(({ candidates }) => candidates.length > 0).length;
      return {
        title: pluralize(nameCount, 'What does this name mean?', 'What do these names mean?'),
        message: 'A name that you keep becomes a custom substance.',
        summary: { label: 'Substances' },
      };
    }
    case 'moodLevels':
      return {
        title: 'What does each mood mean?',
        message: 'The file doesn’t give their levels. A day is skipped if its mood has none.',
        summary: {
          label: 'Mood levels',
          value: describeChosenCount(
            question.labels.map(({ level }) => level),
            formatter,
          ),
        },
      };
    case 'conflicts':
    case 'removals':
    case 'changes':
    case 'deletions':
      return describeDifferences(question, formatter);
  }
}
