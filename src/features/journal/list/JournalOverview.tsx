import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { GoalTiles } from '../../../components/goals/GoalTiles';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import {
  excludeEntries,
  listJournalEntries,
  type JournalEntry,
} from '../../../domain/journal/journalEntries';
import { listFeaturedExperiences } from '../../../domain/timeline/running';
import { useStackNavigation } from '../../../navigation/routes';
import { useStoreState } from '../../../state/StoreContext';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../ui/controls/FloatingButton';
import { Screen } from '../../../ui/screen/Screen';
import { HelperSummaryRow } from '../helperSummary/HelperSummaryRow';
import { PromptRow } from '../prompts/PromptRow';
import { QuickEntries } from '../quickEntries/QuickEntries';
import { NoExperiences } from './emptyStates';
import { EntryList } from './EntryList';
import { InterruptedExportCard } from './InterruptedExportCard';
import { RecoveredDrafts } from './RecoveredDrafts';
import { RunningExperiences } from './RunningExperiences';
import { StreakCard } from './StreakCard';

/** Returns the previous array if its items are the same, as after a dose joins a daily log. */
function useStableArray<Item>(items: readonly Item[]): readonly Item[] {
  const itemsRef = useRef(items);
  const previousItems = itemsRef.current;
  if (
    items.length !== previousItems.length ||
    items.some((item, index) => item !== previousItems[index])
  ) {
    itemsRef.current = items;
  }
  return itemsRef.current;
}

function NewExperienceButton(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <FloatingButton
      icon={Plus}
      label="New experience"
      onPress={() => navigation.navigate('ExperienceEditor', {})}
    />
  );
}

interface OverviewListProps {
  entries: readonly JournalEntry[];
  runningExperiences: readonly DatedExperience[];
}

/** Memoized, because the list measures itself on each render, and most saves change no entry. */
const OverviewList = memo(function OverviewList({
  entries,
  runningExperiences,
}: OverviewListProps): ReactNode {
  return (
    <>
      <EntryList
        entries={entries}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        header={
          <>
            <InterruptedExportCard />
            <RecoveredDrafts />
            <StreakCard />
            <GoalTiles />
            <QuickEntries />
            <RunningExperiences experiences={runningExperiences} />
            <HelperSummaryRow />
            <PromptRow />
          </>
        }
      />
      <NewExperienceButton />
    </>
  );
});

/** The unfiltered Journal: the streak and what is running, above all other experiences. */
export function JournalOverview(): ReactNode {
  const experiences = useStoreState((state) => state.journal.experiences);
  const loggedDays = useStoreState((state) => state.journal.loggedDays);
  const runningExperiences = useStoreState(
    useShallow(({ journal, nowMs }) => listFeaturedExperiences(journal, nowMs)),
  );
  const otherEntries = useStableArray(
    useMemo(
      () => excludeEntries(listJournalEntries({ experiences, loggedDays }), runningExperiences),
      [experiences, loggedDays, runningExperiences],
    ),
  );

  if (experiences.length === 0) {
    return (
      <Screen>
        <InterruptedExportCard />
        <RecoveredDrafts />
        <StreakCard />
        <GoalTiles />
        <QuickEntries />
        <PromptRow />
        <NoExperiences />
        {/* Inside the content, the button cannot cover the actions on a small screen. */}
        <View style={{ height: FLOATING_BUTTON_CLEARANCE / 2 }} />
        <NewExperienceButton />
      </Screen>
    );
  }
  return <OverviewList entries={otherEntries} runningExperiences={runningExperiences} />;
}
