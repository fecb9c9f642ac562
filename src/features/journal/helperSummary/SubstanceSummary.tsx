import type { ReactNode } from 'react';
import { sumDoses } from '../../../domain/dose/doseTotal';
import { listRecords, type DatedIngestion } from '../../../domain/journal/datedRecords';
import type { SubstanceIngestions } from '../../../domain/journal/groupBySubstance';
import { isReferenceSubstance } from '../../../domain/substances/substance';
import { getLocalDate } from '../../../domain/time/localTime';
import { formatDoseTotal, formatDose } from '../../../locale/doseLabels';
import { formatTimeWithDay } from '../../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card, Separator } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

function IngestionSummary({ ingestion }: { ingestion: DatedIngestion }): ReactNode {
  const { record, timeMs } = ingestion;
  const formatter = useFormatter();
  const nowMs = useStoreState((state) => state.nowMs);
  // A helper reads the device's clock and calendar, and does not know the user's day start.
  const calendarDate = getLocalDate(nowMs, formatter.timeZone);
  return (
    <>
      <Separator />
      <Column accessible gap="xxs">
        <Text variant="title">
          {formatDose(record, formatter)}, {record.route}
        </Text>
        <Text variant="heading" weight="medium">
          {formatTimeWithDay(timeMs, calendarDate, formatter)} ·{' '}
          {formatter.formatTimeAgo(record.time, nowMs)}
        </Text>
      </Column>
    </>
  );
}

export function SubstanceSummary({
  substanceKey,
  name,
  ingestions,
}: SubstanceIngestions): ReactNode {
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const substance = journal.catalog.get(substanceKey);
  const total = sumDoses(listRecords(ingestions), journal);
  return (
    <Card>
      <Column gap="xxs">
        <Text role="heading" variant="largeTitle">
          {name}
        </Text>
        {isReferenceSubstance(substance) && substance.className !== null && (
          <Text variant="heading" weight="medium">
            {substance.className}
          </Text>
        )}
        {ingestions.length > 1 && (
          <Text variant="heading" weight="bold">
            Total: {formatDoseTotal(total, formatter)}
          </Text>
        )}
      </Column>
      {ingestions.map((ingestion) => (
        <IngestionSummary key={ingestion.record.id} ingestion={ingestion} />
      ))}
    </Card>
  );
}
