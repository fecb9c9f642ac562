import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { FieldError } from '../../ui/fields/FieldError';
import { TextField } from '../../ui/fields/TextField';
import { Column, Row } from '../../ui/layout';
import { Footnote, Section } from '../../ui/Section';
import { useFontScale } from '../../ui/useFontScale';
import type { DurationFormValues } from './durationForm';

/** Large text gives each field its own line. */
const MIN_FIELD_WIDTH = 75;

const BOUNDS = [
  { bound: 'min', label: 'Shortest' },
  { bound: 'max', label: 'Longest' },
] as const;

const DURATION_UNIT_OPTIONS = [
  { value: 'minutes', label: 'Minutes' },
  { value: 'hours', label: 'Hours' },
] as const;

interface DurationFieldProps {
  title: string;
  value: DurationFormValues;
  onChange: (value: DurationFormValues) => void;
  errorMessage: string | undefined;
}

export function DurationField({
  title,
  value,
  onChange,
  errorMessage,
}: DurationFieldProps): ReactNode {
  const minWidth = MIN_FIELD_WIDTH * useFontScale();
  return (
    <Section title={title}>
      <Card>
        <SegmentedControl
          accessibilityLabel="Duration unit"
          options={DURATION_UNIT_OPTIONS}
          value={value.unit}
          onChange={(unit) => onChange({ ...value, unit })}
        />
        <Row gap="md" canWrap>
          {BOUNDS.map(({ bound, label }) => (
            <Column key={bound} isFlexible style={{ minWidth }}>
              <TextField
                label={label}
                keyboardType="decimal-pad"
                value={value[bound]}
                onChangeText={(text) => onChange({ ...value, [bound]: text })}
              />
            </Column>
          ))}
        </Row>
        <FieldError message={errorMessage} />
      </Card>
      <Footnote>How long a dose acts, not the time between doses.</Footnote>
    </Section>
  );
}
