import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  checkCombinations,
  type CombinationNotice,
} from '../../domain/combinations/checkCombinations';
import {
  describeInteraction,
  INCOMPLETE_LIST_MESSAGE,
  SEVERITIES,
} from '../../domain/combinations/interactions';
import type { ExperienceDraft } from '../../domain/schemas/drafts';
import type { Ingestion } from '../../domain/schemas/ingestion';
import { formatEntryTime } from '../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Button } from '../../ui/controls/Button';
import { Notice } from '../../ui/feedback/Notice';
import { Column } from '../../ui/layout';
import { Footnote } from '../../ui/Section';
import { SEVERITY_STYLES } from './severityStyles';

const COLLAPSED_NOTICE_COUNT = 2;

interface NoticeBannerProps {
  notice: CombinationNotice;
  /** States when the other substance was logged. */
  showsTime: boolean;
}

function NoticeBanner({ notice, showsTime }: NoticeBannerProps): ReactNode {
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const { name, otherName, otherIngestion, interaction } = notice;
  const { label, icon, tone } = SEVERITY_STYLES[interaction.severity];
  const date = formatter.formatRelativeDate(otherIngestion.date, today);
  const timeLine = `\n${otherName}: ${date}, ${formatEntryTime(otherIngestion.record.time, formatter)}`;
  return (
    <View accessible>
      <Notice
        tone={tone}
        icon={icon}
        title={`${label}: ${name} + ${otherName}`}
        message={describeInteraction(interaction, [name, otherName]) + (showsTime ? timeLine : '')}
      />
    </View>
  );
}

/** Returns text such as `1 dangerous, 2 uncertain`. */
function formatSeverityCounts(notices: readonly CombinationNotice[]): string {
  return SEVERITIES.flatMap((severity) => {
    const count = notices.filter(({ interaction }) => interaction.severity === severity).length;
    return count === 0 ? [] : `${count} ${severity}`;
  }).join(', ');
}

interface CombinationNoticesProps {
  /** Stored or unsaved. Every notice involves one of them. */
  ingestions: readonly Ingestion[];
  /** The editor's draft, whose ingestions replace or remove the stored ones with the same IDs. */
  draft?: ExperienceDraft;
}

/** Renders nothing unless two different substances overlap. */
export function CombinationNotices({ ingestions, draft }: CombinationNoticesProps): ReactNode {
  const journal = useStoreState((state) => state.journal);
  const [isExpanded, setIsExpanded] = useState(false);
  const { notices, hasOverlap } = useMemo(
    () => checkCombinations(journal, ingestions, draft),
    [journal, ingestions, draft],
  );
  if (!hasOverlap) {
    return null;
  }
  if (notices.length === 0) {
    return <Footnote>This combination isn’t listed. {INCOMPLETE_LIST_MESSAGE}</Footnote>;
  }

  const visibleNotices = isExpanded ? notices : notices.slice(0, COLLAPSED_NOTICE_COUNT);
  const overflowCounts = formatSeverityCounts(notices.slice(COLLAPSED_NOTICE_COUNT));
  return (
    <Column gap="sm">
      {visibleNotices.map((notice) => (
        <NoticeBanner
          key={notice.pairKey}
          notice={notice}
          showsTime={!ingestions.includes(notice.otherIngestion.record)}
        />
      ))}
      {notices.length > COLLAPSED_NOTICE_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show more: ${overflowCounts}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <Footnote>{INCOMPLETE_LIST_MESSAGE}</Footnote>
    </Column>
  );
}
