import { useCallback, type ReactElement, type ReactNode } from 'react';
import type { DatedExperience } from '../../domain/journal/datedRecords';
import { useFormatter } from '../../state/StoreContext';
import { SectionList } from '../../ui/lists/SectionList';
import { ExperienceRow } from './ExperienceRow';

function getKey({ record }: DatedExperience): string {
  return record.id;
}

function renderRow(experience: DatedExperience): ReactNode {
  return <ExperienceRow experience={experience} />;
}

interface ExperienceListProps {
  experiences: readonly DatedExperience[];
  header: ReactElement;
  bottomPadding?: number;
}

/** A virtualized list of experiences in month sections. */
export function ExperienceList({ experiences, ...props }: ExperienceListProps): ReactNode {
  const formatter = useFormatter();
  const getSectionTitle = useCallback(
    ({ startDate }: DatedExperience) => formatter.formatDate(startDate, 'longMonthYear'),
    [formatter],
  );
  return (
    <SectionList
      items={experiences}
      getKey={getKey}
      getSectionTitle={getSectionTitle}
      renderRow={renderRow}
      {...props}
    />
  );
}
