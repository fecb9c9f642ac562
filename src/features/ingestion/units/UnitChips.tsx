import type { ReactNode } from 'react';
import { UNITS, type Unit } from '../../../domain/schemas/dose';
import type { Substance } from '../../../domain/substances/substance';
import { formatUnit } from '../../../locale/doseLabels';
import { Chip } from '../../../ui/controls/Chip';
import { Row } from '../../../ui/layout';
import { Section } from '../../../ui/Section';

interface UnitChipsProps {
  label: string;
  value: Unit;
  onChange: (unit: Unit) => void;
  /** Adds its dose basis to the unit of its bands. */
  substance: Substance | undefined;
}

export function UnitChips({ label, value, onChange, substance }: UnitChipsProps): ReactNode {
  return (
    <Section title={label}>
      <Row role="radiogroup" aria-label={label} gap="sm" canWrap>
        {UNITS.map((unit) => (
          <Chip
            key={unit}
            role="radio"
            label={formatUnit(unit, substance)}
            isSelected={unit === value}
            onPress={() => onChange(unit)}
          />
        ))}
      </Row>
    </Section>
  );
}
