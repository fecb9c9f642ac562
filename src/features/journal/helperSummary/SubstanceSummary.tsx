import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sumDoses } from '../../../domain/dose/doseTotal';
import { listRecords, type DatedIngestion } from '../../../domain/journal/datedRecords';
import { getLocalDate } from '../../../domain/time/localTime';
import { formatCompactTotal, formatDoseTotal } from '../../../locale/doseLabels';
import { formatTimeWithDay } from '../../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { describeSubstance, formatDoseWithRoute } from './helperLabels';
import type { HelperItem } from './helperSummary';

/** An older dose is collapsed, unless it has a note. */
const VISIBLE_DOSE_COUNT = 4;

const TEXT_VARIANTS = {
  large: { name: 'title', description: 'body', total: 'heading' },
  compact: { name: 'heading', description: 'subhead', total: 'body' },
} as const;

interface SubstanceSummaryProps {
  item: HelperItem;
  size: keyof typeof TEXT_VARIANTS;
}

function DoseLine({
  ingestion,
  isCurrent,
}: {
  ingestion: DatedIngestion;
  isCurrent: boolean;
}): ReactNode {
  const { record, timeMs } = ingestion;
  const formatter = useFormatter();
  const nowMs = useStoreState((state) => state.nowMs);
  // A helper reads the device's clock and calendar, and does not know the user's day start.
  const calendarDate = getLocalDate(nowMs, formatter.timeZone);
  return (
    <Column accessible>
      <Row canWrap style={styles.wrappingRow}>
        <Text weight="bold">{formatDoseWithRoute(record, formatter)}</Text>
        <Text>
          {!isCurrent && 'Last logged '}
          {formatTimeWithDay(timeMs, calendarDate, formatter)},{' '}
          {formatter.formatTimeAgo(record.time, nowMs)}
        </Text>
      </Row>
      {record.note !== '' && <Text>“{record.note}”</Text>}
    </Column>
  );
}

export function SubstanceSummary({ item, size }: SubstanceSummaryProps): ReactNode {
  const { substanceKey, name, ingestions } = item;
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const [isExpanded, setIsExpanded] = useState(false);
  const variants = TEXT_VARIANTS[size];
  const substance = journal.catalog.get(substanceKey);
  const description = substance === undefined ? '' : describeSubstance(substance);
  const records = listRecords(ingestions);
  const compactTotal = formatCompactTotal(records, journal, formatter);
  const fullTotal = formatDoseTotal(sumDoses(records, journal), formatter);
  const isRepeated = records.length > 1;
  const visibleIngestions = ingestions.filter(
    ({ record }, index) => isExpanded || index < VISIBLE_DOSE_COUNT || record.note !== '',
  );
  const hiddenCount = ingestions.length - visibleIngestions.length;
  return (
    <Column gap="sm" style={styles.container}>
      <Column>
        <Row canWrap align="baseline" justify="space-between" style={styles.wrappingRow}>
          <Text role="heading" variant={variants.name}>
            {name}
          </Text>
          {(isRepeated || size === 'large') && (
            <Text variant={variants.total} weight="bold">
              {compactTotal}
            </Text>
          )}
        </Row>
        {description !== '' && (
          <Text variant={variants.description} color="secondaryText">
            {description}
          </Text>
        )}
      </Column>
      {visibleIngestions.map((ingestion) => (
        <DoseLine key={ingestion.record.id} ingestion={ingestion} isCurrent={item.isCurrent} />
      ))}
      {isRepeated && fullTotal !== compactTotal && (
        <Text variant="subhead" color="secondaryText">
          Total: {fullTotal}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={`Show ${formatter.formatCount(hiddenCount, 'earlier dose')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.lg },
  wrappingRow: { columnGap: SPACING.md },
});
