import type { ReactNode } from 'react';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { mergeExperiences } from '../../../state/organizeActions';
import { useStore } from '../../../state/StoreContext';
import { Footnote } from '../../../ui/Section';
import { Sheet } from '../../../ui/sheet/Sheet';
import { ExperiencePickerPage } from './ExperiencePickerPage';
import { useOrganizeAction } from './useOrganizeAction';

export function ExperienceMergeSheet({ experience }: { experience: DatedExperience }): ReactNode {
  const store = useStore();
  const [mergeExperience] = useOrganizeAction('Experiences merged', (sourceId: string) =>
    mergeExperiences(store, experience.record.id, sourceId),
  );
  return (
    <Sheet isFullHeight>
      <ExperiencePickerPage
        title="Merge with"
        origin={experience.firstIngestion}
        onSelect={mergeExperience}
        toolbar={
          <Footnote>
            The one you choose becomes part of this experience. A second title or rating is kept in
            the notes.
          </Footnote>
        }
      />
    </Sheet>
  );
}
