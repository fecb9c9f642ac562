import Target from 'lucide-react-native/icons/target';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listCurrentGoals } from '../../domain/goals/goals';
import { getStopSummary } from '../../domain/goals/stopStreaks';
import type { Goal } from '../../domain/schemas/goal';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { capitalizeText } from '../../lib/text/transformText';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { Card, CardList } from '../../ui/Card';
import { TextButton } from '../../ui/controls/TextButton';
import { Headline } from '../../ui/Headline';
import { Row } from '../../ui/layout';
import { ExpandableList } from '../../ui/lists/ExpandableList';
import { ListRow } from '../../ui/lists/ListRow';
import { Text } from '../../ui/Text';
import { applyOpacity, RADII, SPACING } from '../../ui/theme/tokens';
import { StreakBar } from '../streak/StreakBar';
import { useSubstanceColors } from '../substance/useSubstanceColors';
import { describeUpcomingStop } from './goalText';
import { LimitWeek } from './LimitWeek';
import { useGoalText } from './useGoalText';

interface ProgressCardProps {
  goal: Goal;
  /** A goal to stop that will replace `goal`. */
  nextGoal: Goal | undefined;
  onEdit: () => void;
}

function ProgressCard({ goal, nextGoal, onEdit }: ProgressCardProps): ReactNode {
  const formatter = useFormatter();
  const { today } = useJournalHistory();
  const color = useSubstanceColors()(goal.substanceKey);
  const { value, unit, suffix, status, previous, unmeasuredText } = useGoalText(goal);
  const isLimit = goal.kind === 'limit';
  const sentences = [
    status,
    previous,
    nextGoal && describeUpcomingStop(nextGoal, today, formatter),
    unmeasuredText,
  ];
  return (
    <View style={[styles.card, { backgroundColor: applyOpacity(color, 0.12) }]}>
      <Row gap="md" justify="space-between" style={styles.titleRow}>
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color="secondaryText"
          style={styles.title}
        >
          {isLimit ? capitalizeText(suffix) : 'Your goal is to stop'}
        </Text>
        <TextButton label="Edit goal" isSmall onPress={onEdit} />
      </Row>
      <Row gap="sm" justify="space-between" canWrap>
        <Headline value={value} unit={isLimit ? unit : `${unit} ${suffix}`} />
        {isLimit && <LimitWeek goal={goal} color={color} />}
      </Row>
      <Row canWrap style={styles.sentences}>
        {sentences.filter(Boolean).map((sentence) => (
          <Text key={sentence} variant="footnote" color="secondaryText">
            {sentence}.
          </Text>
        ))}
      </Row>
    </View>
  );
}

function PastStreaksCard({ substanceKey }: { substanceKey: SubstanceKey }): ReactNode {
  const formatter = useFormatter();
  const history = useJournalHistory();
  const color = useSubstanceColors()(substanceKey);
  const summary = useMemo(() => getStopSummary(history, substanceKey), [history, substanceKey]);
  if (!summary?.longest || summary.pastStreaks.length === 0) {
    return null;
  }
  const { pastStreaks, longest } = summary;
  return (
    <Card
      title="Past streaks"
      description={`The longest is ${formatter.formatCount(longest.dayCount, 'day')}${longest === summary.current ? ', the current one' : ''}.`}
    >
      <ExpandableList
        items={pastStreaks}
        itemName="streak"
        renderRow={(streak) => (
          <View key={streak.startDate} accessible>
            <StreakBar streak={streak} longest={longest} color={color} />
          </View>
        )}
      />
    </Card>
  );
}

/** The goal of a substance on its history, or the row that sets one. */
export function GoalCard({ substanceKey }: { substanceKey: SubstanceKey }): ReactNode {
  const navigation = useStackNavigation();
  const history = useJournalHistory();
  const [goal, nextGoal] = useMemo(
    () => listCurrentGoals(history, substanceKey, history.today),
    [history, substanceKey],
  );
  const openEditor = (): void => navigation.navigate('GoalEditor', { substanceKey });

  if (goal === undefined) {
    return (
      history.catalog.has(substanceKey) && (
        <CardList>
          <ListRow icon={Target} label="Set a goal" onPress={openEditor} />
        </CardList>
      )
    );
  }
  return (
    <>
      <ProgressCard goal={goal} nextGoal={nextGoal} onEdit={openEditor} />
      <PastStreaksCard substanceKey={substanceKey} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    paddingTop: SPACING.xxs,
    gap: SPACING.xxs,
    borderRadius: RADII.card,
  },
  // The touch target of the button is larger than its text.
  titleRow: { marginBottom: -SPACING.sm, marginRight: -SPACING.md, zIndex: 1 },
  title: { paddingVertical: SPACING.md },

  sentences: { columnGap: SPACING.xs },
});
