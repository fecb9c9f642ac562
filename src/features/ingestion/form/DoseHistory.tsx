import { useMemo, type ReactNode } from 'react';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import { formatDose } from '../../../locale/doseLabels';
import { useFormatter } from '../../../state/StoreContext';
import { Separator } from '../../../ui/Card';
import { Chip } from '../../../ui/controls/Chip';
import { ChipScrollView } from '../../../ui/controls/ChipScrollView';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { IngestionFormState } from '../useIngestionFormState';
import { selectHistoryEntry } from './ingestionForm';
import { listDoseHistory } from './previousDoses';

export function DoseHistory({ formState }: { formState: IngestionFormState }): ReactNode {
  const { values, setValues, log } = formState;
  const formatter = useFormatter();
  const history = useMemo(() => listDoseHistory(log), [log]);
  if (history.length === 0) {
    return null;
  }

  const canChangeRoute = history.some(({ route }) => route !== values.route);
  function formatLabel(ingestion: Ingestion): string {
    const doseText = formatDose({ ...ingestion, isEstimate: false }, formatter);
    return canChangeRoute ? `${doseText} · ${ingestion.route}` : doseText;
  }

  return (
    <>
      <Separator />
      <Column gap="sm">
        <Text variant="footnote" color="secondaryText">
          You logged before
        </Text>
        <ChipScrollView>
          {history.map((ingestion) => (
            <Chip
              key={ingestion.id}
              label={formatLabel(ingestion)}
              onPress={() => setValues(selectHistoryEntry(values, ingestion, formatter))}
            />
          ))}
        </ChipScrollView>
      </Column>
    </>
  );
}
