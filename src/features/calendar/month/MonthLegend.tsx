import type { ReactNode } from 'react';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import { resolveSubstanceName } from '../../../domain/journal/substanceIdentity';
import { truncateText } from '../../../lib/text/transformText';
import { useStoreState } from '../../../state/StoreContext';
import { Dot } from '../../../ui/graphics/Dot';
import { LegendItem } from '../../../ui/graphics/LegendItem';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { Legend, MoodScale } from '../Legend';
import { hasOnlyUpcomingUse, listSubstancesByDayCount, type CalendarDay } from './calendarMonth';

/** A longer legend would push the selected day, which names all its substances, off the screen. */
const MAX_SUBSTANCE_COUNT = 8;
const MAX_NAME_LENGTH = 24;

export function UpcomingMarker(): ReactNode {
  const { colors } = useTheme();
  return <Dot color={colors.secondaryText} isHollow />;
}

/** Names the colors of the dots and the tiles of `days`. */
export function MonthLegend({ days }: { days: readonly CalendarDay[] }): ReactNode {
  const getSubstanceColor = useSubstanceColors();
  const journal = useStoreState((state) => state.journal);
  const substanceKeys = listSubstancesByDayCount(days);
  const omittedCount = substanceKeys.length - MAX_SUBSTANCE_COUNT;
  return (
    <Column gap="sm">
      {days.some(({ entries }) => entries.length > 0) && (
        <Legend>
          {substanceKeys.slice(0, MAX_SUBSTANCE_COUNT).map((substanceKey) => (
            <LegendItem
              key={substanceKey}
              label={truncateText(resolveSubstanceName(journal, substanceKey), MAX_NAME_LENGTH)}
              color={getSubstanceColor(substanceKey)}
            />
          ))}
          {omittedCount > 0 && (
            <Text variant="caption" color="secondaryText">
              and {omittedCount} more
            </Text>
          )}
          {days.some(hasOnlyUpcomingUse) && (
            <Row gap="xs">
              <UpcomingMarker />
              <Text variant="caption" color="secondaryText">
                Upcoming
              </Text>
            </Row>
          )}
        </Legend>
      )}
      <Legend>
        <MoodScale />
      </Legend>
    </Column>
  );
}
