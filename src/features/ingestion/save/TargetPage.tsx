import BookOpen from 'lucide-react-native/icons/book-open';
import ListIcon from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { EntryTarget } from '../../../domain/schemas/entryTarget';
import { DAILY_LOG_TITLE, getExperienceTitle } from '../../../locale/experienceTitle';
import { formatEntryDateTime } from '../../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { RadioRow } from '../../../ui/lists/RadioRow';
import { SheetPage } from '../../../ui/sheet/SheetPage';
import type { TargetChoice } from './useTargetChoice';

interface TargetPageProps {
  targetChoice: TargetChoice;
  onBack: () => void;
}

export function TargetPage({ targetChoice, onBack }: TargetPageProps): ReactNode {
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const today = useStoreState((state) => state.today);

  function selectTarget(target: EntryTarget): void {
    targetChoice.selectTarget(target);
    onBack();
  }

  return (
    <SheetPage title="Save to" onBack={onBack}>
      <Column role="radiogroup" aria-label="Save to">
        <CardList>
          {targetChoice.experienceOptions.map((experience) => (
            <RadioRow
              key={experience.record.id}
              icon={BookOpen}
              label={getExperienceTitle(experience, catalog, formatter)}
              description={formatEntryDateTime(
                experience.firstIngestion.record.time,
                today,
                formatter,
              )}
              isSelected={experience === targetChoice.experience}
              onPress={() =>
                selectTarget({ kind: 'experience', experienceId: experience.record.id })
              }
            />
          ))}
          <RadioRow
            icon={Plus}
            label="New experience"
            isSelected={targetChoice.target.kind === 'newExperience'}
            onPress={() => selectTarget({ kind: 'newExperience' })}
          />
          <RadioRow
            icon={ListIcon}
            label={DAILY_LOG_TITLE}
            isSelected={targetChoice.target.kind === 'dailyLog'}
            onPress={() => selectTarget({ kind: 'dailyLog' })}
          />
        </CardList>
      </Column>
    </SheetPage>
  );
}
