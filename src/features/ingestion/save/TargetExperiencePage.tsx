import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { getExperienceTitle } from '../../../locale/experienceTitle';
import { formatEntryDateTime } from '../../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { RadioRow } from '../../../ui/lists/RadioRow';
import { SheetPage } from '../../../ui/sheet/SheetPage';
import type { TargetExperience } from './useTargetExperience';

interface TargetExperiencePageProps {
  targetExperience: TargetExperience;
  onBack: () => void;
}

export function TargetExperiencePage({
  targetExperience,
  onBack,
}: TargetExperiencePageProps): ReactNode {
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const today = useStoreState((state) => state.today);

  function selectExperience(experienceId: string | null): void {
    targetExperience.selectExperience(experienceId);
    onBack();
  }

  return (
    <SheetPage title="Save to" onBack={onBack}>
      <Column role="radiogroup" aria-label="Save to" gap="md">
        <CardList>
          {targetExperience.options.map((experience) => (
            <RadioRow
              key={experience.record.id}
              label={getExperienceTitle(experience, catalog, formatter)}
              description={formatEntryDateTime(
                experience.firstIngestion.record.time,
                today,
                formatter,
              )}
              isSelected={experience === targetExperience.experience}
              onPress={() => selectExperience(experience.record.id)}
            />
          ))}
        </CardList>
        <CardList>
          <RadioRow
            icon={Plus}
            label="New experience"
            isSelected={targetExperience.experience === null}
            onPress={() => selectExperience(null)}
          />
        </CardList>
      </Column>
    </SheetPage>
  );
}
