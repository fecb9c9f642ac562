import type { MoodLevel, MoodScale } from '../../../domain/schemas/moodEntry';
import { countDaysInRange } from '../../../domain/time/dateRange';
import type { LineChart, Row, Table } from '../../../formats/pdf/report';
import { formatAverage } from '../../../locale/averageLabels';
import type { Formatter } from '../../../locale/formatter';
import { LEVEL_LABELS, SCALE_NAMES } from '../../../locale/moodLabels';
import { selectPrintedInterval } from '../model/scope';
import { listDoseChangeDates } from '../model/substances';
import type { ScaleSummary, Summary } from '../model/summary';
import { createCell, createChartColumns, formatDayRatio } from './cells';

/** In longer ranges, the dots of single days would merge. */
const MAX_SAMPLED_DAY_COUNT = 120;

/** Their days are counted, because an average hides them. */
const WORST_LEVELS: Record<MoodScale, readonly number[]> = {
  mood: [1, 2],
  sleep: [1, 2],
  craving: [4, 5],
};

/** Marks the dose changes of every medication, so that a reader sees what followed them. */
function createChart(
  { scale, averagesOverTime, samples }: ScaleSummary,
  { substances }: Summary,
): LineChart {
  const { range, interval, buckets } = averagesOverTime;
  const toScaleEnd = (value: MoodLevel): LineChart['min'] => ({
    value,
    label: `${value} ${LEVEL_LABELS[scale][value]}`,
  });
  return {
    kind: 'line',
    min: toScaleEnd(1),
    max: toScaleEnd(5),
    points: buckets.map(({ startDate, endDate, value }) => ({
      startDate,
      endDate,
      value: value.average,
    })),
    samples: interval !== 'day' && countDaysInRange(range) <= MAX_SAMPLED_DAY_COUNT ? samples : [],
    doseChangeDates: substances.flatMap(listDoseChangeDates),
  };
}

function createRow(scaleSummary: ScaleSummary, summary: Summary, formatter: Formatter): Row {
  const { scale, overall, samples } = scaleSummary;
  const worstLevels = WORST_LEVELS[scale];
  const worstDayCount = samples.filter(({ level }) => worstLevels.includes(level)).length;
  return [
    createCell('strong', SCALE_NAMES[scale], 'from 1 to 5'),
    createCell(
      'body',
      formatDayRatio(overall.dayCount, countDaysInRange(summary.range), formatter),
    ),
    createCell(
      'body',
      formatAverage(overall, formatter),
      `${formatter.formatCount(worstDayCount, 'day')} rated ${worstLevels.join(' or ')}`,
    ),
    createChart(scaleSummary, summary),
  ];
}

export function createMoodTable(summary: Summary, formatter: Formatter): Table {
  const interval = selectPrintedInterval(summary.range);
  return {
    columns: createChartColumns({
      name: 'Daily ratings',
      days: 'Days rated',
      amount: 'Average',
      chart: interval === 'day' ? 'Rating per day' : `Average per ${interval}`,
    }),
    rows: summary.scales.map((scale) => createRow(scale, summary, formatter)),
  };
}
