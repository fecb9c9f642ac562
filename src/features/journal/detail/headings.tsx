import type { ReactNode } from 'react';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { DAY_MS } from '../../../domain/time/durations';
import { formatLongDate } from '../../../locale/dateLabels';
import { getExperienceTitle } from '../../../locale/experienceTitle';
import type { Formatter } from '../../../locale/formatter';
import { formatEntryTime } from '../../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

function describeStart(
  { startMs, firstIngestion }: DatedExperience,
  nowMs: number,
  formatter: Formatter,
): string {
  const { time } = firstIngestion.record;
  if (nowMs < startMs) {
    return `starts at ${formatEntryTime(time, formatter)}`;
  }
  return nowMs - startMs < DAY_MS
    ? `started ${formatter.formatTimeAgo(time, nowMs)}`
    : formatEntryTime(time, formatter);
}

export function DetailHeading({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <Column gap="xxs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="subhead" color="secondaryText">
        {subtitle}
      </Text>
    </Column>
  );
}

export function ExperienceHeading({ experience }: { experience: DatedExperience }): ReactNode {
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const nowMs = useStoreState((state) => state.nowMs);
  const today = useStoreState((state) => state.today);
  const dateText = formatLongDate(experience.startDate, today, formatter);
  return (
    <DetailHeading
      title={getExperienceTitle(experience, catalog, formatter)}
      subtitle={`${dateText} · ${describeStart(experience, nowMs, formatter)}`}
    />
  );
}
