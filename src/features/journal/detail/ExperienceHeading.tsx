import type { ReactNode } from 'react';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { DAY_MS } from '../../../domain/time/durations';
import { getExperienceTitle } from '../../../locale/experienceTitle';
import type { Formatter } from '../../../locale/formatter';
import { formatLongDate } from '../../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

function describeStart(startMs: number, nowMs: number, formatter: Formatter): string {
  if (nowMs < startMs) {
    return `starts at ${formatter.formatTime(startMs)}`;
  }
  return nowMs - startMs < DAY_MS
    ? `started ${formatter.formatTimeAgo(startMs, nowMs)}`
    : formatter.formatTime(startMs);
}

export function ExperienceHeading({ experience }: { experience: DatedExperience }): ReactNode {
  const { startMs, startDate } = experience;
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const nowMs = useStoreState((state) => state.nowMs);
  const today = useStoreState((state) => state.today);
  const dateText = formatLongDate(startDate, today, formatter);
  return (
    <Column gap="xxs">
      <Text role="heading" variant="title">
        {getExperienceTitle(experience, catalog, formatter)}
      </Text>
      <Text variant="subhead" color="secondaryText">
        {dateText} · {describeStart(startMs, nowMs, formatter)}
      </Text>
    </Column>
  );
}
