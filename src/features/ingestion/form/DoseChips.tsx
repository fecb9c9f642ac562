import type { PropsWithChildren, ReactNode } from 'react';
import { isSameDoseUnit, toDoseUnit } from '../../../domain/dose/doseUnit';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import { formatDose } from '../../../locale/doseLabels';
import { formatMeasure } from '../../../locale/unitLabels';
import { useFormatter } from '../../../state/StoreContext';
import { Chip } from '../../../ui/controls/Chip';
import { ChipScrollView } from '../../../ui/controls/ChipScrollView';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { listCountedUnits } from '../units/countedUnits';
import type { IngestionFormState } from '../useIngestionFormState';
import { selectCountedUnit, selectHistoryEntry } from './ingestionForm';

function ChipRow({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="footnote" color="secondaryText">
        {title}
      </Text>
      <ChipScrollView>{children}</ChipScrollView>
    </Column>
  );
}

interface HistoryChipsProps {
  formState: IngestionFormState;
  history: readonly Ingestion[];
}

export function HistoryChips({ formState, history }: HistoryChipsProps): ReactNode {
  const { values, setValues } = formState;
  const formatter = useFormatter();
  const canChangeRoute = history.some(({ route }) => route !== values.route);

  function formatLabel(ingestion: Ingestion): string {
    const doseText = formatDose({ ...ingestion, isEstimate: false }, formatter);
    return canChangeRoute ? `${doseText} · ${ingestion.route}` : doseText;
  }

  return (
    <ChipRow title="You logged before">
      {history.map((ingestion) => (
        <Chip
          key={ingestion.id}
          label={formatLabel(ingestion)}
          onPress={() => setValues(selectHistoryEntry(values, ingestion, formatter))}
        />
      ))}
    </ChipRow>
  );
}

export function UnitChips({ formState }: { formState: IngestionFormState }): ReactNode {
  const { values, setValues, log } = formState;
  const units = listCountedUnits(log, values.route);
  return (
    units.length > 0 && (
      <ChipRow title="Count in">
        {units.map((unit) => (
          <Chip
            key={unit.name}
            role="radio"
            label={formatMeasure({ kind: 'countedUnit', name: unit.name })}
            isSelected={isSameDoseUnit(toDoseUnit(unit), values.amount)}
            onPress={() => setValues(selectCountedUnit(values, unit))}
          />
        ))}
      </ChipRow>
    )
  );
}
