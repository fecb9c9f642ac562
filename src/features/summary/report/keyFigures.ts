import type { Cell } from '../../../formats/pdf/report';
import { formatAverage, formatEntryCount } from '../../../locale/averageLabels';
import type { Formatter } from '../../../locale/formatter';
import { listDoseChangeDates } from '../model/substances';
import { joinNames, type Summary } from '../model/summary';
import { createCell, formatDayRatio } from './cells';

function createKeyFigure(title: string, figure: string, detail: string | false): Cell {
  return [{ text: title, style: 'detail' }, ...createCell('figure', figure, detail)];
}

function createMedicationFigure(
  { substances }: Summary,
  { formatCount, formatInteger }: Formatter,
): Cell | null {
  const medications = substances.filter(({ isMedication }) => isMedication);
  const changeCount = medications.flatMap(listDoseChangeDates).length;
  const detail = changeCount > 0 && formatCount(changeCount, 'dose change');
  return medications.length === 0
    ? null
    : createKeyFigure('Medications', formatInteger(medications.length), detail);
}

function createUsageFigure(summary: Summary, formatter: Formatter): Cell | null {
  const { substances, excludedKeys, usage } = summary;
  if (usage === null) {
    return null;
  }
  const excludedUseKeys = substances
    .filter(
      ({ isMedication, substanceKey }) => !isMedication && excludedKeys.includes(substanceKey),
    )
    .map(({ substanceKey }) => substanceKey);
  return createKeyFigure(
    'Days with substance use',
    formatDayRatio(usage.useDayCount, usage.knownDayCount, formatter),
    excludedUseKeys.length > 0 && `not counting ${joinNames(summary, excludedUseKeys)}`,
  );
}

function createMoodFigure({ scales }: Summary, formatter: Formatter): Cell | null {
  const mood = scales.find(({ scale }) => scale === 'mood')?.overall;
  if (mood === undefined) {
    return null;
  }
  const detail = `from ${formatEntryCount(mood.dayCount, formatter)}`;
  return createKeyFigure('Average mood', `${formatAverage(mood, formatter)} of 5`, detail);
}

function createCombinationFigure(
  { substances, combinations }: Summary,
  { formatCount, formatInteger }: Formatter,
): Cell | null {
  const title = 'Serious combinations';
  if (combinations.length > 0) {
    const dayCount = new Set(combinations.flatMap(({ dates }) => dates)).size;
    return createKeyFigure(
      title,
      formatInteger(combinations.length),
      `on ${formatCount(dayCount, 'day')}`,
    );
  }
  return substances.length < 2
    ? null
    : createKeyFigure(title, 'None listed', 'the list is incomplete and not medically reviewed');
}

export function listKeyFigures(summary: Summary, formatter: Formatter): Cell[] {
  return [createMedicationFigure, createUsageFigure, createMoodFigure, createCombinationFigure]
    .map((createFigure) => createFigure(summary, formatter))
    .filter((cell) => cell !== null);
}
