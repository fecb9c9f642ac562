import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StreakBar } from '../../components/streak/StreakBar';
import {
  getSoberRange,
  MIN_STREAK_DAY_COUNT,
  type StreakSummary,
} from '../../domain/streak/streak';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/graphics/Icon';
import { Column, Row } from '../../ui/layout';
import { ExpandableList } from '../../ui/lists/ExpandableList';
import { Footnote, Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../ui/theme/tokens';
import { useAskGapStatus } from './useAskGapStatus';

const ORDER_OPTIONS = [
  { value: 'latest', label: 'Latest' },
  { value: 'longest', label: 'Longest' },
] as const;
const MIN_SORTABLE_COUNT = 4;

export function StreakList({ summary }: { summary: StreakSummary }): ReactNode {
  const { colors } = useTheme();
  const askGapStatus = useAskGapStatus();
  const [order, setOrder] = useState<'latest' | 'longest'>('latest');
  const { current, pastStreaks, longest } = summary;
  if (longest === null) {
    return null;
  }

  const streaks =
    current.dayCount >= MIN_STREAK_DAY_COUNT ? [current, ...pastStreaks] : pastStreaks;
  const sortedStreaks =
    order === 'latest'
      ? streaks
      : [...streaks].sort((first, second) => second.dayCount - first.dayCount);
  return (
    <Section title="Streaks">
      <Card>
        {streaks.length >= MIN_SORTABLE_COUNT && (
          <SegmentedControl
            accessibilityLabel="Order"
            options={ORDER_OPTIONS}
            value={order}
            onChange={setOrder}
          />
        )}
        <Column gap="xs">
          <ExpandableList
            items={sortedStreaks}
            itemName="streak"
            renderRow={(streak) => (
              <Touchable
                key={streak.startDate}
                onPress={() => askGapStatus(getSoberRange(streak), ['notLogged'])}
              >
                <Row gap="md" style={styles.row}>
                  <Column isFlexible>
                    <StreakBar streak={streak} longest={longest} color={colors.accent} />
                  </Column>
                  <Icon icon={ChevronRight} color="secondaryText" size={18} />
                </Row>
              </Touchable>
            )}
          />
        </Column>
      </Card>
      <Footnote>If you weren’t logging during a streak, tap it to mark it as not logged.</Footnote>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
});
