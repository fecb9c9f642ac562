import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { FieldError } from '../../ui/fields/FieldError';
import { TextField } from '../../ui/fields/TextField';
import { Column, Row } from '../../ui/layout';
import { Footnote, Section } from '../../ui/Section';
import type { CustomSubstanceForm } from './useCustomSubstanceForm';

const BOUNDS = [
  { bound: 'min', label: 'Shortest' },
  { bound: 'max', label: 'Longest' },
] as const;

const DURATION_UNIT_OPTIONS = [
  { value: 'minutes', label: 'Minutes' },
  { value: 'hours', label: 'Hours' },
] as const;

export function DurationField({ control }: Pick<CustomSubstanceForm, 'control'>): ReactNode {
  const { field, fieldState } = useController({ control, name: 'totalDuration' });
  const errorMessage = fieldState.error?.message;
  return (
    <Section title="Total duration (optional)">
      <Card>
        <SegmentedControl
          accessibilityLabel="Duration unit"
          options={DURATION_UNIT_OPTIONS}
          value={field.value.unit}
          onChange={(unit) => field.onChange({ ...field.value, unit })}
        />
        <Row gap="md" align="flex-end">
          {BOUNDS.map(({ bound, label }) => (
            <Column key={bound} isFlexible>
              <TextField
                label={label}
                keyboardType="decimal-pad"
                value={field.value[bound]}
                onChangeText={(text) => field.onChange({ ...field.value, [bound]: text })}
              />
            </Column>
          ))}
        </Row>
        {errorMessage !== undefined && <FieldError message={errorMessage} />}
      </Card>
      <Footnote>Timelines draw it as a bar, marked as your own figure.</Footnote>
    </Section>
  );
}
