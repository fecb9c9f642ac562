import { useMemo, type ReactNode } from 'react';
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
import { Figure, TileRow, useTileStyle } from '../../ui/Tile';
import { SubstanceDot } from '../substance/SubstanceDot';
import { useGoalText } from './useGoalText';

function GoalTile({ goal }: { goal: Goal }): ReactNode {
  const { substanceKey } = goal;
  const navigation = useStackNavigation();
  const tileStyle = useTileStyle();
  const name = useStoreState(({ journal }) => resolveSubstanceName(journal, substanceKey));
  const { value, unit, suffix, status, previous } = useGoalText(goal);
  return (
    <Touchable
      aria-label={joinLabelParts([`${name} goal`, `${value} ${unit} ${suffix}`, status, previous])}
      onPress={() => navigation.navigate('SubstanceHistory', { substanceKey, period: 90 })}
      style={tileStyle}
    >
      <Row gap="xs">
        <SubstanceDot substanceKey={substanceKey} size={7} />
        <Text variant="caption" weight="semibold" color="secondaryText" numberOfLines={1}>
          {name}
        </Text>
      </Row>
      <Figure value={value} suffix={`${unit} ${suffix}`} />
      <Text variant="caption" color="secondaryText">
        {previous === null ? status : `${status}\n${previous}`}
      </Text>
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
