import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { listDailyLogIngestions } from '../../domain/journal/dailyLog';
import type { LocalDate } from '../../domain/time/localDate';
import { DAILY_LOG_TITLE } from '../../locale/experienceTitle';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { joinLabelParts } from '../../ui/accessibility/joinLabelParts';
import { Touchable } from '../../ui/controls/Touchable';
import { Dot } from '../../ui/graphics/Dot';
import { Icon } from '../../ui/graphics/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useSubstanceColors } from '../substance/useSubstanceColors';
import { DateColumn } from './DateColumn';
import { listDailyLogLabels } from './totalLabels';

/** A row for a card list, with the totals of one day's log. It opens the log. */
export const DailyLogRow = memo(function DailyLogRow({ date }: { date: LocalDate }): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const getSubstanceColor = useSubstanceColors();
  const catalog = useStoreState(({ journal }) => journal.catalog);
  const substancePreferences = useStoreState(({ journal }) => journal.substancePreferences);
  const ingestions = useStoreState(
    useShallow(({ journal }) => listDailyLogIngestions(journal, date)),
  );
  const labels = listDailyLogLabels(ingestions, { catalog, substancePreferences }, formatter);

  return (
    <Touchable
      aria-label={joinLabelParts([
        DAILY_LOG_TITLE,
        formatter.formatDate(date, 'full'),
        ...labels.map(({ text }) => text),
      ])}
      onPress={() => navigation.navigate('DailyLog', { date })}
      style={styles.row}
    >
      <DateColumn date={date} />
      <Row isFlexible canWrap style={styles.labels}>
        {labels.map(({ substanceKey, text }) => (
          <Row key={substanceKey} style={styles.label}>
            <Dot color={getSubstanceColor(substanceKey)} size={7} />
            <Text variant="footnote" color="secondaryText" numberOfLines={2}>
              {text}
            </Text>
          </Row>
        ))}
      </Row>
      <Icon icon={ChevronRight} color="secondaryText" size={18} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  labels: { columnGap: SPACING.md, rowGap: SPACING.xs },
  label: { maxWidth: '100%', gap: 6 },
});
