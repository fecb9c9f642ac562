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
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useTileStyle } from '../../ui/Tile';
import { useFontScale } from '../../ui/useFontScale';
import { SubstanceDot } from '../substance/SubstanceDot';
import { useGoalText } from './useGoalText';

/** The two columns share a line only in a tile of full width. */
const MIN_COLUMN_WIDTH = 120;

/** No line wraps, because a tile that grew after a save would move the pins. */
function GoalTile({ goal }: { goal: Goal }): ReactNode {
  const { substanceKey } = goal;
  const navigation = useStackNavigation();
  const tileStyle = useTileStyle();
  const name = useStoreState(({ journal }) => resolveSubstanceName(journal, substanceKey));
  const { value, unit, suffix, status, previous } = useGoalText(goal);
  const columnStyle = { minWidth: MIN_COLUMN_WIDTH * useFontScale() };
  const unitText = `${unit} ${suffix}`;
  const details = previous === null ? [status] : [status, previous];
  return (
    <Touchable
      aria-label={joinLabelParts([`${name} goal`, `${value} ${unitText}`, ...details])}
      onPress={() => navigation.navigate('SubstanceHistory', { substanceKey, period: 90 })}
      style={[tileStyle, styles.tile]}
    >
      <Column isFlexible style={columnStyle}>
        <Row gap="xs" style={styles.name}>
          <SubstanceDot substanceKey={substanceKey} size={7} />
          <Text variant="caption" weight="semibold" color="secondaryText" numberOfLines={1}>
            {name}
          </Text>
        </Row>
        <Row gap="xs" align="baseline">
          <Text variant="title" isTabular style={styles.value}>
            {value}
          </Text>
          <Text variant="footnote" color="secondaryText" fitsOneLine>
            {unitText}
          </Text>
        </Row>
      </Column>
      <Column isFlexible style={columnStyle}>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="secondaryText" fitsOneLine>
            {detail}
          </Text>
        ))}
      </Column>
    </Touchable>
  );
}

/** One tile for each substance with a goal. Renders nothing without a goal. */
export function GoalTiles(): ReactNode {
  const history = useJournalHistory();
  const goals = useMemo(() => listDisplayedGoals(history, history.today), [history]);
  return (
    goals.length > 0 && (
      <Row gap="sm" align="stretch" canWrap>
        {goals.map((goal) => (
          <GoalTile key={goal.substanceKey} goal={goal} />
        ))}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingLeft: 14,
    paddingRight: SPACING.xxs,
  },
  name: { marginRight: SPACING.md },
  value: { flexShrink: 0 },
});
