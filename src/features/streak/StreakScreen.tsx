import Eye from 'lucide-react-native/icons/eye';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { ExclusionsRow, GoalsRow, SoberSinceRow } from '../../components/streak/settingRows';
import { DayDot, StreakHeading } from '../../components/streak/StreakHeading';
import type { StreakText } from '../../components/streak/streakText';
import { useStreakText } from '../../components/streak/useStreakText';
import { RECENT_DAY_COUNT, type DayStatus } from '../../domain/streak/recentDays';
import { getSoberStreak } from '../../domain/streak/soberStreak';
import type { StreakSummary } from '../../domain/streak/streak';
import { formatDateRange } from '../../locale/dateLabels';
import { formatExclusions, splitDayCount, START_PROMPT } from '../../locale/streakLabels';
import { updateSettings } from '../../state/settingsActions';
import { useFormatter, useStore, useStoreState } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { Card, CardList } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { SwitchRow } from '../../ui/lists/SwitchRow';
import { Screen } from '../../ui/screen/Screen';
import { Footnote } from '../../ui/Section';
import { SummaryCard } from '../../ui/SummaryCard';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { Tile, TileRow } from '../../ui/Tile';
import { GapList } from './GapList';
import { StreakList } from './StreakList';

const LEGEND_ITEMS = [
  { status: 'sober', label: 'Sober' },
  { status: 'use', label: 'Use' },
  { status: 'unknown', label: 'Unknown' },
] as const;

function CurrentStreakCard({ text }: { text: StreakText }): ReactNode {
  const legendItems = LEGEND_ITEMS.filter(({ status }) => text.dayStatuses.includes(status));
  return (
    <Card background="accentBackground">
      <Column accessible gap="xxs">
        <StreakHeading title="Current streak" text={text} />
        <Row canWrap justify="space-between" style={styles.footer}>
          <Text variant="caption" color="secondaryText">
            {text.start}
          </Text>
          <Row aria-hidden gap="sm" canWrap style={styles.legend}>
            {legendItems.map(({ status, label }) => (
              <Row key={status} gap="xs">
                <DayDot status={status} />
                <Text variant="caption" color="secondaryText">
                  {label}
                </Text>
              </Row>
            ))}
          </Row>
        </Row>
      </Column>
    </Card>
  );
}

function LongestTile({ current, longest }: StreakSummary): ReactNode {
  const label = 'Longest streak';
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  if (longest === null) {
    return <Tile label={label} value="None yet" />;
  }
  const { value, unit } = splitDayCount(longest.dayCount, formatter);
  const detail =
    longest === current ? 'The current one' : formatDateRange(longest, today, formatter);
  return <Tile label={label} value={value} suffix={unit} detail={detail} />;
}

function RecentDaysTile({ dayStatuses }: { dayStatuses: readonly DayStatus[] }): ReactNode {
  const { formatInteger } = useFormatter();
  const countDays = (status: DayStatus): number =>
    dayStatuses.filter((candidate) => candidate === status).length;
  const unknownCount = countDays('unknown');
  return (
    <Tile
      label="Sober days"
      value={formatInteger(countDays('sober'))}
      suffix={`of ${RECENT_DAY_COUNT - unknownCount}`}
      detail={`Last ${RECENT_DAY_COUNT} days${unknownCount > 0 ? `, ${unknownCount} unknown` : ''}`}
    />
  );
}

export function StreakScreen(): ReactNode {
  const store = useStore();
  const history = useJournalHistory();
  const text = useStreakText();
  const { summary, gaps } = getSoberStreak(history);
  const [saveVisibility] = useAsyncAction((isShown: boolean) =>
    updateSettings(store, { isStreakHidden: !isShown }),
  );

  return (
    <Screen>
      {summary === null || text === null ? (
        <SummaryCard
          icon={Sprout}
          title={START_PROMPT}
          subtitle="Already sober? Set the date below."
        />
      ) : (
        <>
          <CurrentStreakCard text={text} />
          <TileRow>
            <LongestTile {...summary} />
            <RecentDaysTile dayStatuses={text.dayStatuses} />
          </TileRow>
        </>
      )}
      <CardList>
        <SoberSinceRow />
        <ExclusionsRow />
        <GoalsRow />
        <SwitchRow
          icon={Eye}
          label="Show on Journal"
          isOn={!history.settings.isStreakHidden}
          onChange={saveVisibility}
        />
      </CardList>
      {history.settings.streakExcluded.length > 1 && (
        <Footnote>Not counting {formatExclusions(history)}.</Footnote>
      )}
      {gaps.length > 0 && <GapList gaps={gaps} />}
      {summary !== null && <StreakList summary={summary} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: SPACING.md, rowGap: SPACING.xs },
  legend: { flexShrink: 1 },
});
