import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { formatRelativeDateTime } from '../../../domain/formatting/timeLabels';
import { getExperienceTitle } from '../../../domain/journal/experienceTitle';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { RadioRow } from '../../../ui/lists/RadioRow';
import { SheetPage } from '../../../ui/sheet/SheetPage';
import type { Destination } from './useDestination';

interface DestinationPageProps {
  destination: Destination;
  onBack: () => void;
}

export function DestinationPage({ destination, onBack }: DestinationPageProps): ReactNode {
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const today = useStoreState((state) => state.today);

  function selectExperience(experienceId: string | null): void {
    destination.selectExperience(experienceId);
    onBack();
  }

  return (
    <SheetPage title="Save to" onBack={onBack}>
      <Column role="radiogroup" aria-label="Save to" gap="md">
        <CardList>
          {destination.options.map((experience) => (
            <RadioRow
              key={experience.record.id}
              label={getExperienceTitle(experience, catalog, formatter)}
              description={formatRelativeDateTime(experience.startMs, today, formatter)}
              isSelected={experience === destination.experience}
              onPress={() => selectExperience(experience.record.id)}
            />
          ))}
        </CardList>
        <CardList>
          <RadioRow
            icon={Plus}
            label="New experience"
            isSelected={destination.experience === null}
            onPress={() => selectExperience(null)}
          />
        </CardList>
      </Column>
    </SheetPage>
  );
}
