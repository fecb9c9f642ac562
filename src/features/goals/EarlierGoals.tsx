import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useDeleteAction } from '../../components/actions/useDeleteAction';
import { useUndoToast } from '../../components/actions/useUndoToast';
import { SubstanceDot } from '../../components/substance/SubstanceDot';
import { hasGoalEnded } from '../../domain/goals/goals';
import { listStopStreaks } from '../../domain/goals/stopStreaks';
import { resolveSubstanceName } from '../../domain/journal/substanceIdentity';
import type { Goal } from '../../domain/schemas/goal';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { summarizeStreaks } from '../../domain/streak/streak';
import type { DateRange } from '../../domain/time/dateRange';
import { compareText } from '../../lib/text/compareText';
import { formatDateRange } from '../../locale/dateLabels';
import { describeGoal } from '../../locale/goalLabels';
import { describeLongest } from '../../locale/streakLabels';
import { deleteGoal } from '../../state/goalActions';
import { useFormatter, useStore } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { CardList } from '../../ui/Card';
import { TrailingIconButton } from '../../ui/controls/TrailingIconButton';
import { RowContent } from '../../ui/lists/ListRow';
import { Section } from '../../ui/Section';

function EarlierGoalRow({
  goal,
  showsName,
}: {
  goal: Goal & DateRange;
  showsName: boolean;
}): ReactNode {
  const store = useStore();
  const formatter = useFormatter();
  const history = useJournalHistory();
  const showUndoToast = useUndoToast();
  const [requestDeletion] = useDeleteAction({
    confirmTitle: 'Delete this earlier goal?',
    isUndoable: true,
    onDelete: async () => showUndoToast('Goal deleted', await deleteGoal(store, goal.id)),
  });
  const goalText = describeGoal(goal, formatter);
  const label = showsName
    ? `${resolveSubstanceName(history, goal.substanceKey)} · ${goalText}`
    : goalText;
  const datesText = formatDateRange(goal, history.today, formatter);
  const longest = goal.kind === 'stop' && summarizeStreaks(listStopStreaks(history, goal))?.longest;

  return (
    <RowContent
      leading={showsName && <SubstanceDot substanceKey={goal.substanceKey} />}
      label={label}
      description={longest ? `${datesText} · ${describeLongest(longest, formatter)}` : datesText}
    >
      <TrailingIconButton
        icon={Trash}
        label={`Delete ${label}, ${datesText}`}
        color="secondaryText"
        onPress={requestDeletion}
      />
    </RowContent>
  );
}

/** Lists the ended goals of one substance, or without `substanceKey` of all, newest first. */
export function EarlierGoals({ substanceKey }: { substanceKey?: SubstanceKey }): ReactNode {
  const { goals, today } = useJournalHistory();
  const endedGoals = goals
    .filter((goal) => substanceKey === undefined || goal.substanceKey === substanceKey)
    .filter((goal): goal is Goal & DateRange => hasGoalEnded(goal, today))
    .sort((first, second) => compareText(second.endDate, first.endDate));
  return (
    endedGoals.length > 0 && (
      <Section title="Earlier goals">
        <CardList>
          {endedGoals.map((goal) => (
            <EarlierGoalRow key={goal.id} goal={goal} showsName={substanceKey === undefined} />
          ))}
        </CardList>
      </Section>
    )
  );
}
