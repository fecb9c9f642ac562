import { useState, type ReactNode } from 'react';
import { listTotalLabels } from '../../../components/experience/totalLabels';
import {
  getIngestionSpan,
  type DatedExperience,
  type DatedIngestion,
} from '../../../domain/journal/datedRecords';
import type { JournalSnapshot } from '../../../domain/journal/snapshot';
import { getExperienceTitle } from '../../../locale/experienceTitle';
import { formatEntryDateTime } from '../../../locale/timeLabels';
import { useFormatter, useStore, useStoreState } from '../../../state/StoreContext';
import { ListRow } from '../../../ui/lists/ListRow';
import { Footnote } from '../../../ui/Section';
import { SheetListPage, type SheetListPageProps } from '../../../ui/sheet/SheetListPage';

/** Returns all experiences except that of `origin`, the nearest in time first. */
function listNearestExperiences(
  { experiences }: JournalSnapshot,
  { experienceId, timeMs }: DatedIngestion,
): DatedExperience[] {
  return experiences
    .filter(({ record }) => record.kind !== 'dailyLog' && record.id !== experienceId)
    .map((experience) => {
      const { startMs, endMs } = getIngestionSpan(experience);
      return { experience, distanceMs: Math.max(0, startMs - timeMs, timeMs - endMs) };
    })
    .sort((first, second) => first.distanceMs - second.distanceMs)
    .map(({ experience }) => experience);
}

interface ExperienceOptionProps {
  experience: DatedExperience;
  onSelect: (experienceId: string) => void;
}

function ExperienceOption({ experience, onSelect }: ExperienceOptionProps): ReactNode {
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const today = useStoreState((state) => state.today);
  const timeText = formatEntryDateTime(experience.firstIngestion.record.time, today, formatter);
  const totals = listTotalLabels(experience.ingestions, journal, formatter);
  return (
    <ListRow
      label={getExperienceTitle(experience, journal.catalog, formatter)}
      description={`${timeText}\n${totals.map(({ text }) => text).join(', ')}`}
      onPress={() => onSelect(experience.record.id)}
    />
  );
}

interface ExperiencePickerPageProps extends Pick<
  SheetListPageProps<DatedExperience>,
  'title' | 'toolbar' | 'onBack'
> {
  /** An ingestion of what is moved or merged. */
  origin: DatedIngestion;
  onSelect: (experienceId: string) => void;
}

export function ExperiencePickerPage({
  origin,
  onSelect,
  ...page
}: ExperiencePickerPageProps): ReactNode {
  const store = useStore();
  // Read once, so that the list stays as it is while the sheet closes.
  const [experiences] = useState(() => listNearestExperiences(store.getState().journal, origin));
  return (
    <SheetListPage
      {...page}
      items={experiences}
      getKey={({ record }) => record.id}
      getSectionTitle={() => 'Experiences, nearest first'}
      renderRow={(experience) => <ExperienceOption experience={experience} onSelect={onSelect} />}
      listFooter={
        experiences.length === 0 ? (
          <Footnote>Your journal has no other experience.</Footnote>
        ) : undefined
      }
    />
  );
}
