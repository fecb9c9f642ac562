import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { GoalTiles } from '../../components/goals/GoalTiles';
import { listDisplayedGoals } from '../../domain/goals/goals';
import type { StackScreenProps } from '../../navigation/routes';
import { useStoreState } from '../../state/StoreContext';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { Screen } from '../../ui/screen/Screen';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { EarlierGoals } from './EarlierGoals';
import { GoalSubstanceSheet } from './GoalSubstanceSheet';

export function GoalsScreen({ navigation }: StackScreenProps<'Goals'>): ReactNode {
  const openSheet = useOpenSheet();
  const hasGoals = useStoreState(
    ({ journal, today }) => listDisplayedGoals(journal, today).length > 0,
  );

  function chooseSubstance(): void {
    openSheet(
      <GoalSubstanceSheet
        onSelect={(substanceKey) => navigation.navigate('GoalEditor', { substanceKey })}
        onAddCustom={(name) => navigation.navigate('CustomSubstanceEditor', { name })}
      />,
    );
  }

  return (
    <Screen
      footer={
        <Button
          label={hasGoals ? 'Set another goal' : 'Choose a substance'}
          onPress={chooseSubstance}
        />
      }
    >
      {hasGoals ? (
        <GoalTiles />
      ) : (
        <EmptyState
          illustration={<IconIllustration icon={Target} />}
          title="No goals"
          message="Count your days without one substance, or see your use beside a limit that you set."
        />
      )}
      <EarlierGoals />
    </Screen>
  );
}
