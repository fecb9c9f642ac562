import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { listDisplayedGoals } from '../../domain/goals/goals';
import { resolveSubstanceName } from '../../domain/journal/substanceIdentity';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter, useStore, useStoreState } from '../../state/StoreContext';
import type { StoreState } from '../../state/storeState';
import { clearSoberSince } from '../../state/streakActions';
import { Button } from '../../ui/controls/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/lists/ListRow';
import { Footnote } from '../../ui/Section';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet, useOpenSheet } from '../../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../../ui/sheet/SheetPage';
import { SummaryCard } from '../../ui/SummaryCard';
import { useSaveAction } from '../actions/useAsyncAction';
import { useUndoToast } from '../actions/useUndoToast';
import { usePickSoberSince } from './usePickSoberSince';

function SoberSinceSheet(): ReactNode {
  const store = useStore();
  const formatter = useFormatter();
  const { soberSince, earlierSoberStarts } = useStoreState((state) => state.journal.settings);
  const showUndoToast = useUndoToast();
  const pickSoberSince = usePickSoberSince();
  const { closeSheet } = useCurrentSheet();
  const [clearDate, { errorMessage }] = useSaveAction(async () => {
    showUndoToast('Start date cleared', await clearSoberSince(store));
    closeSheet();
  });

  function pickDate(): void {
    closeSheet();
    pickSoberSince();
  }

  return (
    <Sheet>
      <FittedSheetPage title="Sober since">
        <SummaryCard
          icon={CalendarCheck}
          title={
            soberSince === null ? 'No date set' : formatter.formatDate(soberSince, 'monthDayYear')
          }
          subtitle="Your streak counts from this date or your last logged use, whichever is later."
        />
        <Footnote>
          The time between your last logged use and this date isn’t counted as sober.
        </Footnote>
        {errorMessage !== null && <ErrorNotice message={errorMessage} />}
        <Column gap="sm">
          <Button label={soberSince === null ? 'Set date' : 'Change date'} onPress={pickDate} />
          {soberSince !== null && (
            <Button
              label={earlierSoberStarts.length === 0 ? 'Clear date' : 'Clear all start dates'}
              variant="destructiveText"
              onPress={clearDate}
            />
          )}
        </Column>
      </FittedSheetPage>
    </Sheet>
  );
}

export function SoberSinceRow(): ReactNode {
  const formatter = useFormatter();
  const openSheet = useOpenSheet();
  const soberSince = useStoreState((state) => state.journal.settings.soberSince);
  return (
    <ListRow
      icon={CalendarCheck}
      label="Sober since"
      value={soberSince === null ? 'Not set' : formatter.formatDate(soberSince, 'monthDayYear')}
      onPress={() => openSheet(<SoberSinceSheet />)}
    />
  );
}

/** Returns `None`, the name of the only exclusion, or a count. */
function summarizeExclusions({ journal, formatter }: StoreState): string {
  const [firstKey, ...otherKeys] = journal.settings.streakExcluded;
  if (firstKey === undefined) {
    return 'None';
  }
  return otherKeys.length === 0
    ? resolveSubstanceName(journal, firstKey)
    : formatter.formatCount(otherKeys.length + 1, 'substance');
}

export function ExclusionsRow(): ReactNode {
  const navigation = useStackNavigation();
  const summary = useStoreState(summarizeExclusions);
  return (
    <ListRow
      icon={CircleSlash}
      label="Streak exclusions"
      value={summary}
      onPress={() => navigation.navigate('StreakExclusions')}
    />
  );
}

export function GoalsRow(): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const goalCount = useStoreState(
    ({ journal, today }) => listDisplayedGoals(journal, today).length,
  );
  return (
    <ListRow
      icon={Target}
      label="Goals"
      value={goalCount === 0 ? 'None' : formatter.formatInteger(goalCount)}
      onPress={() => navigation.navigate('Goals')}
    />
  );
}
