import { useState, type ReactNode } from 'react';
import { isSameBaseUnit } from '../../../domain/dose/doseUnit';
import type { BaseUnit } from '../../../domain/schemas/dose';
import type { Substance } from '../../../domain/substances/substance';
import { formatBaseUnit } from '../../../locale/unitLabels';
import { Chip } from '../../../ui/controls/Chip';
import { Row } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { listUnitGroups } from './unitGroups';

interface BaseUnitChipsProps {
  substance: Substance | undefined;
  value: BaseUnit;
  /** False while a counted unit is selected instead of `value`. */
  isSelected?: boolean;
  onChange: (baseUnit: BaseUnit) => void;
}

/** The standard units, in one section for each thing that they can measure. */
export function BaseUnitChips({
  substance,
  value,
  isSelected = true,
  onChange,
}: BaseUnitChipsProps): ReactNode {
  const [unitGroups] = useState(() => listUnitGroups(substance, value));
  return unitGroups.map(({ title, baseUnits }) => (
    <Section key={title} title={title}>
      <Row role="radiogroup" aria-label={title} gap="sm" canWrap>
        {baseUnits.map((baseUnit) => (
          <Chip
            key={baseUnit.unit}
            role="radio"
            label={formatBaseUnit(baseUnit)}
            isSelected={isSelected && isSameBaseUnit(baseUnit, value)}
            onPress={() => onChange(baseUnit)}
          />
        ))}
      </Row>
    </Section>
  ));
}
