import type { Goal } from '../../../domain/schemas/goal';
import { MIN_STREAK_DAY_COUNT } from '../../../domain/streak/streak';
import { addDays } from '../../../domain/time/localDate';
import type { Cell, Row, Table } from '../../../formats/pdf/report';
import { formatUnmeasuredCount } from '../../../locale/amountLabels';
import type { Formatter } from '../../../locale/formatter';
import { describeGoal, isAboveLimit } from '../../../locale/goalLabels';
import { describeStandardDrink } from '../../../locale/unitLabels';
import type { GoalSummary, StreakFigures } from '../model/goals';
import { getNames, joinNames, type Summary } from '../model/summary';
import { COLUMN_FRACTIONS, createCell, formatSummaryDate, joinSentences } from './cells';

function createStreakCell(
  { finalStreak, longestDayCount }: StreakFigures,
  useText: string | false,
  summary: Summary,
  formatter: Formatter,
): Cell {
  const { formatCount } = formatter;
  const longestText =
    longestDayCount >= MIN_STREAK_DAY_COUNT &&
    longestDayCount > (finalStreak?.dayCount ?? 0) &&
    `Longest in these dates: ${formatCount(longestDayCount, 'day')}.`;
  if (finalStreak === null) {
    return createCell(
      'body',
      'Not known',
      joinSentences('The last days were not tracked.', useText, longestText),
    );
  }
  const { origin, startDate, endDate, dayCount } = finalStreak;
  const startText = `${origin === 'use' ? 'Last use' : 'Since'} ${formatSummaryDate(startDate, summary, formatter)}.`;
  return createCell(
    'body',
    `${formatCount(dayCount, 'day')} without, as of ${formatSummaryDate(endDate, summary, formatter)}`,
    joinSentences(startText, useText, longestText),
  );
}

function createResultCell(
  { goal, result }: GoalSummary,
  summary: Summary,
  formatter: Formatter,
): Cell {
  const { formatCount, formatInteger } = formatter;
  if (result.kind === 'stop') {
    const { useDayCount } = result;
    const useText =
      useDayCount > 0 && `Use logged on ${formatCount(useDayCount, 'day')} under this goal.`;
    return createStreakCell(result, useText, summary, formatter);
  }
  if (result.kind === 'planned' || goal.kind === 'stop') {
    return createCell('body', 'Not started yet');
  }
  const { values, unmeasuredCount } = result;
  const aboveCount = values.filter((value) => isAboveLimit(value, goal, formatter)).length;
  return createCell(
    'body',
    values.length === 0
      ? `No full ${goal.interval} in these dates`
      : `Above the limit: ${formatInteger(aboveCount)} of ${formatCount(values.length, `full ${goal.interval}`)}`,
    unmeasuredCount > 0 && `Not counting ${formatUnmeasuredCount(unmeasuredCount, formatter)}.`,
  );
}

function createGoalCell(goal: Goal, summary: Summary, formatter: Formatter): Cell {
  const startText = `From ${formatSummaryDate(goal.startDate, summary, formatter)}`;
  const lastDate = goal.endDate && addDays(goal.endDate, -1);
  return createCell(
    'body',
    describeGoal(goal, formatter),
    joinSentences(
      lastDate === null || lastDate >= summary.range.endDate
        ? `${startText}.`
        : `${startText} to ${formatSummaryDate(lastDate, summary, formatter)}.`,
      goal.kind === 'limit' &&
        goal.measure.kind === 'standardDrink' &&
        describeStandardDrink(goal.measure.standard),
    ),
  );
}

function listStreakRows(summary: Summary, formatter: Formatter): Row[] {
  const { soberStreak, excludedKeys } = summary;
  if (soberStreak === null || soberStreak === 'omitted') {
    return [];
  }
  const row = [
    createCell('strong', 'Sober streak'),
    createCell(
      'body',
      'Days without logged use',
      excludedKeys.length > 0 && `Not counting ${joinNames(summary, excludedKeys)}.`,
    ),
    createStreakCell(soberStreak, false, summary, formatter),
  ];
  return [row];
}

export function createGoalTable(summary: Summary, formatter: Formatter): Table {
  const goalRows = summary.goals.map((goalSummary) => [
    createCell('strong', getNames(summary, goalSummary.goal.substanceKey).name),
    createGoalCell(goalSummary.goal, summary, formatter),
    createResultCell(goalSummary, summary, formatter),
  ]);
  return {
    columns: [
      { title: 'Goals and streaks', widthFraction: COLUMN_FRACTIONS.name },
      {
        title: 'Set by the author',
        widthFraction: COLUMN_FRACTIONS.days + COLUMN_FRACTIONS.amount,
      },
      { title: 'As logged in these dates', widthFraction: COLUMN_FRACTIONS.chart },
    ],
    rows: [...goalRows, ...listStreakRows(summary, formatter)],
  };
}
