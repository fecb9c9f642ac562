import { useCallback, useMemo, type ReactNode } from 'react';
import { CollapsedNotices, OpenNotices } from '../../../components/combinations/CombinationNotices';
import { useCombinationNotices } from '../../../components/combinations/useCombinationNotices';
import { TimelineChart } from '../../../components/timeline/TimelineChart';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { getJournalDate } from '../../../domain/time/journalDate';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Column } from '../../../ui/layout';
import { SectionList } from '../../../ui/lists/SectionList';
import { SPACING } from '../../../ui/theme/tokens';
import { ExperienceActions } from './ExperienceActions';
import { listExperienceEntries, type ExperienceEntry } from './experienceEntries';
import { ExperienceHeading } from './ExperienceHeading';
import { ExperienceReflection } from './ExperienceReflection';
import { IngestionRow } from './IngestionRow';
import { SubstanceTotals } from './SubstanceTotals';
import { TimedNoteRow } from './TimedNoteRow';

function getEntryKey({ kind, id }: ExperienceEntry): string {
  return `${kind}:${id}`;
}

export function ExperienceDetail({ experience }: { experience: DatedExperience }): ReactNode {
  const { record } = experience;
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const noticeReport = useCombinationNotices(record.ingestions);
  const entries = useMemo(() => listExperienceEntries(experience), [experience]);
  const getDayTitle = useCallback(
    ({ time }: ExperienceEntry) =>
      formatter.formatRelativeDate(getJournalDate(time, formatter.dayStartHour), today),
    [formatter, today],
  );
  const renderEntry = useCallback(
    (entry: ExperienceEntry) =>
      entry.kind === 'ingestion' ? (
        <IngestionRow ingestion={entry.ingestion} />
      ) : (
        <TimedNoteRow experience={experience} note={entry.note} />
      ),
    [experience],
  );
  return (
    <SectionList
      items={entries}
      getKey={getEntryKey}
      getSectionTitle={getDayTitle}
      renderRow={renderEntry}
      header={
        <>
          <ExperienceHeading experience={experience} />
          <OpenNotices report={noticeReport} />
          <TimelineChart experience={experience} />
          <ExperienceActions experience={record} />
          <SubstanceTotals experience={experience} />
        </>
      }
      footer={
        <Column gap="md">
          <CollapsedNotices report={noticeReport} />
          <ExperienceReflection experience={experience} />
        </Column>
      }
      bottomPadding={SPACING.lg}
    />
  );
}
