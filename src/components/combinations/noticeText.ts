import type { CombinationNotice, PairNotice } from '../../domain/combinations/checkCombinations';
import type { Interaction, InteractionSource } from '../../domain/combinations/interactions';
import type { Severity } from '../../domain/combinations/rules';
import type { Washout } from '../../domain/combinations/washouts';
import type { Ingestion } from '../../domain/schemas/ingestion';
import {
  DAY_MS,
  DAYS_PER_WEEK,
  getClockDifferenceMs,
  MINUTE_MS,
} from '../../domain/time/durations';
import { groupBy } from '../../lib/arrays/groupBy';
import { formatDuration } from '../../locale/duration';

export const INCOMPLETE_LIST_MESSAGE =
  'Combination notices are incomplete and not medically reviewed. An unlisted pair can still be harmful.';

export const SEVERITY_LABELS: Record<Severity, string> = {
  dangerous: 'Dangerous',
  unsafe: 'Unsafe',
  uncertain: 'Uncertain',
};

const SOURCE_LABELS: Record<InteractionSource, string> = {
  label: 'drug label',
  dataset: 'PsychonautWiki',
  model: 'our model-curated rule',
};

/** An entry this close to the current time describes the other dose as "ago". */
const CURRENT_ENTRY_TOLERANCE_MS = 10 * MINUTE_MS;

export interface BannerText {
  severity: Severity;
  /** One for each pair. */
  titles: string[];
  message: string;
  sourceText: string;
}

export function formatSources(sources: readonly InteractionSource[]): string {
  return `Source: ${[...new Set(sources.map((source) => SOURCE_LABELS[source]))].join(', ')}`;
}

export function describeRisk({ sharedIngredientNames, risk, conditions }: Interaction): string {
  const sharedSentences =
    sharedIngredientNames.length === 0
      ? []
      : [`Both contain ${sharedIngredientNames.join(' and ').toLowerCase()}.`];
  return [...sharedSentences, risk, ...conditions].join(' ');
}

/** Groups the `items` that have the same severity and risk. */
export function groupByRisk<Item extends { interaction: Interaction }>(
  items: readonly Item[],
): [Item, ...Item[]][] {
  return [
    ...groupBy(
      items,
      ({ interaction }) => `${interaction.severity} ${describeRisk(interaction)}`,
    ).values(),
  ];
}

export function formatWashoutPeriod(dayCount: number): string {
  const weekCount = dayCount / DAYS_PER_WEEK;
  return weekCount > 1 && Number.isInteger(weekCount) ? `${weekCount} weeks` : `${dayCount} days`;
}

function describeWashout({ substanceName, days }: Washout): string {
  return `${substanceName} can still interact ${formatWashoutPeriod(days)} after a dose.`;
}

/** The name of a combination product has a plus sign of its own. */
export function formatPairNames(names: readonly [string, string]): string {
  return [...names].sort().join(names.some((name) => name.includes('+')) ? ' with ' : ' + ');
}

export function formatPairTitle({ name, otherName, interaction }: PairNotice): string {
  return `${SEVERITY_LABELS[interaction.severity]}: ${formatPairNames([name, otherName])}`;
}

/** Rounds down to whole days from 2 days on. */
function formatGap(gapMs: number): string {
  return formatDuration(gapMs < 2 * DAY_MS ? gapMs : gapMs - (gapMs % DAY_MS));
}

function describeOtherTime(
  { ingestion, otherIngestion, nextOtherIngestion }: CombinationNotice,
  nowMs: number,
): string {
  const isOtherDosePast = otherIngestion.timeMs <= nowMs;
  if (isOtherDosePast && Math.abs(nowMs - ingestion.timeMs) < CURRENT_ENTRY_TOLERANCE_MS) {
    const elapsedMs = nowMs - otherIngestion.timeMs;
    return elapsedMs < MINUTE_MS ? 'taken just now' : `taken ${formatGap(elapsedMs)} ago`;
  }
  const verb = isOtherDosePast ? 'taken' : 'upcoming';
  const gapMs = getClockDifferenceMs(otherIngestion.timeMs, ingestion.timeMs);
  if (gapMs === 0) {
    return `${verb} at the same time`;
  }
  if (nextOtherIngestion !== undefined && nextOtherIngestion.timeMs <= nowMs) {
    const nextGapMs = getClockDifferenceMs(ingestion.timeMs, nextOtherIngestion.timeMs);
    if (nextGapMs < gapMs) {
      return `taken ${formatGap(gapMs)} earlier and ${formatGap(nextGapMs)} later`;
    }
  }
  return `${verb} ${formatGap(Math.abs(gapMs))} ${gapMs > 0 ? 'earlier' : 'later'}`;
}

/**
 * Returns `Dangerous with Alprazolam, taken 2 h ago` for one checked ingestion. For several it
 * names both substances, and gives the time of a dose that is not among them.
 */
export function formatNoticeTitle(
  notice: CombinationNotice,
  checkedIngestions: readonly Ingestion[],
  nowMs: number,
): string {
  const { interaction, name, otherName, otherIngestion } = notice;
  if (checkedIngestions.includes(otherIngestion.record)) {
    return formatPairTitle(notice);
  }
  const label = SEVERITY_LABELS[interaction.severity];
  const subject = checkedIngestions.length === 1 ? label : `${label}: ${name}`;
  return `${subject} with ${otherName}, ${describeOtherTime(notice, nowMs)}`;
}

/** Notices with the same severity and risk share a banner. */
export function listBannerTexts<Notice extends Pick<PairNotice, 'interaction' | 'washouts'>>(
  notices: readonly Notice[],
  formatTitle: (notice: Notice) => string,
): BannerText[] {
  return groupByRisk(notices).map((group) => {
    const { interaction } = group[0];
    const washouts = group.flatMap((notice) => notice.washouts);
    const sources = group.map((notice) => notice.interaction.source);
    return {
      severity: interaction.severity,
      titles: [...new Set(group.map(formatTitle))],
      message: [describeRisk(interaction), ...new Set(washouts.map(describeWashout))].join(' '),
      sourceText: formatSources([...sources, ...washouts.map(({ source }) => source)]),
    };
  });
}
