import { useCallback, useMemo, type ReactNode } from 'react';
import { TimelineChart } from '../../../components/timeline/TimelineChart';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { getLocalDate } from '../../../domain/time/localTime';
import { listEntries, type ExperienceEntry } from '../../../domain/timeline/entries';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { SectionList } from '../../../ui/SectionList';
import { ExperienceHeading } from './ExperienceHeading';
import { IngestionEntry } from './IngestionEntry';
import { SubstanceTotals } from './SubstanceTotals';

function getEntryKey({ kind, id }: ExperienceEntry): string {
  return `${kind}:${id}`;
}

function renderEntry(entry: ExperienceEntry): ReactNode {
  return entry.kind === 'ingestion' && <IngestionEntry ingestion={entry.ingestion} />;
}

export function ExperienceDetail({ experience }: { experience: DatedExperience }): ReactNode {
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const entries = useMemo(() => listEntries(experience), [experience]);
  const getDayTitle = useCallback(
    ({ timeMs }: ExperienceEntry) =>
      formatter.formatRelativeDate(getLocalDate(timeMs, formatter.timeZone), today),
    [formatter, today],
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
          <TimelineChart experience={experience} />
          <SubstanceTotals experience={experience} />
        </>
      }
    />
  );
}
