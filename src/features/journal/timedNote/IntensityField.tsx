import type { ReactNode } from 'react';
import { INTENSITIES, type Intensity } from '../../../domain/schemas/timedNote';
import { INTENSITY_LABELS } from '../../../locale/intensityLabels';
import { Chip } from '../../../ui/controls/Chip';
import { Column, Row } from '../../../ui/layout';
import { Footnote, Section } from '../../../ui/Section';

interface IntensityFieldProps {
  value: Intensity | null;
  onChange: (intensity: Intensity | null) => void;
}

export function IntensityField({ value, onChange }: IntensityFieldProps): ReactNode {
  return (
    <Section title="Felt intensity (optional)">
      <Row role="radiogroup" aria-label="Felt intensity" gap="xs">
        {INTENSITIES.map((intensity) => (
          <Column key={intensity} isFlexible>
            <Chip
              role="radio"
              label={String(intensity)}
              accessibilityLabel={`${intensity}, ${INTENSITY_LABELS[intensity]}`}
              isSelected={intensity === value}
              onPress={() => onChange(intensity === value ? null : intensity)}
            />
          </Column>
        ))}
      </Row>
      <Footnote>
        {value === null
          ? 'From 0 for no effect to 5 for very strong.'
          : `${INTENSITY_LABELS[value]}. Tap it again to clear it.`}
      </Footnote>
    </Section>
  );
}
