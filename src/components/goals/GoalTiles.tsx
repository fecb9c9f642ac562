import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listDisplayedGoals } from '../../domain/goals/goals';
import { resolveSubstanceName } from '../../domain/journal/substanceIdentity';
import type { Goal } from '../../domain/schemas/goal';
import { useStackNavigation } from '../../navigation/routes';
import { useStoreState } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { joinLabelParts } from '../../ui/accessibility/joinLabelParts';
import { Touchable } from '../../ui/controls/Touchable';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { TileRow, useTileStyle } from '../../ui/Tile';
import { SubstanceDot } from '../substance/SubstanceDot';
import { formatFullUnit } from './goalText';
import { useGoalText } from './useGoalText';

/** Two details share a line only in a tile of full width, whatever their numbers. */
const MIN_DETAIL_WIDTH = 100;

function GoalTile({ goal }: { goal: Goal }): ReactNode {
  const { substanceKey } = goal;
  const navigation = useStackNavigation();
  const tileStyle = useTileStyle();
  const name = useStoreState(({ journal }) => resolveSubstanceName(journal, substanceKey));
  const text = useGoalText(goal);
  const { value, status, previous } = text;
  const unitText = `${formatFullUnit(text)} ${text.suffix}`;
  const details = previous === null ? [status] : [status, previous];
  return (
    <Touchable
      aria-label={joinLabelParts([`${name} goal`, `${value} ${unitText}`, ...details])}
      onPress={() => navigation.navigate('SubstanceHistory', { substanceKey, period: 90 })}
      style={[tileStyle, styles.tile]}
    >
      <Row gap="xs">
        <SubstanceDot substanceKey={substanceKey} size={7} />
        <Text variant="caption" weight="semibold" color="secondaryText" numberOfLines={1}>
          {name}
        </Text>
      </Row>
      <Row canWrap align="baseline" style={styles.figure}>
        <Text variant="title" isTabular>
          {value}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {unitText}
        </Text>
      </Row>
      <Row canWrap align="flex-start" style={styles.details}>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="secondaryText" style={styles.detail}>
            {detail}
          </Text>
        ))}
      </Row>
    </Touchable>
  );
}

/** One tile for each substance with a goal. Renders nothing without a goal. */
export function GoalTiles(): ReactNode {
  const history = useJournalHistory();
  const goals = useMemo(() => listDisplayedGoals(history, history.today), [history]);
  return (
    goals.length > 0 && (
      <TileRow>
        {goals.map((goal) => (
          <GoalTile key={goal.substanceKey} goal={goal} />
        ))}
      </TileRow>
    )
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: SPACING.md, paddingRight: SPACING.xs },
  figure: { columnGap: SPACING.xs },
  details: { columnGap: SPACING.md },
  detail: { minWidth: MIN_DETAIL_WIDTH },
});
