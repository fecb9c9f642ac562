import { useCallback, useMemo, type ReactNode } from 'react';
import { CombinationNotices } from '../../../components/combinations/CombinationNotices';
import { TimelineChart } from '../../../components/timeline/TimelineChart';
import { checkCombinations } from '../../../domain/combinations/checkCombinations';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { getJournalDate } from '../../../domain/time/journalDate';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Column } from '../../../ui/layout';
import { SectionList } from '../../../ui/lists/SectionList';
import { Section } from '../../../ui/Section';
import { SPACING } from '../../../ui/theme/tokens';
import { ExperienceActions } from './ExperienceActions';
import { listExperienceEntries, type ExperienceEntry } from './experienceEntries';
import { ExperienceHeading } from './ExperienceHeading';
import { ExperienceReflection } from './ExperienceReflection';
import { IngestionRow } from './IngestionRow';
import { SeriousCombinations } from './SeriousCombinations';
import { SubstanceTotals } from './SubstanceTotals';
import { TimedNoteRow } from './TimedNoteRow';

function getEntryKey({ kind, id }: ExperienceEntry): string {
  return `${kind}:${id}`;
}

export function ExperienceDetail({ experience }: { experience: DatedExperience }): ReactNode {
  const { record } = experience;
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const journal = useStoreState((state) => state.journal);
  const { notices, hasOverlap } = useMemo(
    () => checkCombinations(journal, record.ingestions),
    [journal, record],
  );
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
          <SeriousCombinations ingestions={record.ingestions} notices={notices} />
          <TimelineChart experience={experience} />
          <ExperienceActions experience={record} />
          <SubstanceTotals experience={experience} />
        </>
      }
      footer={
        <Column gap="md">
          {hasOverlap && (
            <Section title="Combinations">
              <CombinationNotices ingestions={record.ingestions} />
            </Section>
          )}
          <ExperienceReflection experience={record} />
        </Column>
      }
      bottomPadding={SPACING.lg}
    />
  );
}
