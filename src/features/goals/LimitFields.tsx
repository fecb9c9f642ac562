import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { GoalTerms, Limit, LimitMeasure } from '../../domain/schemas/goal';
import { MAX_CUSTOM_UNIT_NAME_LENGTH } from '../../domain/schemas/substancePreference';
import { getLimitMeasureKey } from '../../domain/statistics/bucketLimits';
import { formatLimitMeasure } from '../../locale/goalLabels';
import { describeStandardDrink } from '../../locale/unitLabels';
import { formatWeekday } from '../../locale/weekday';
import { useFormatter } from '../../state/StoreContext';
import { useFirstWeekday } from '../../state/useFirstWeekday';
import { Chip } from '../../ui/controls/Chip';
import { FormTextField } from '../../ui/fields/FormTextField';
import { Row } from '../../ui/layout';
import { Footnote, Section } from '../../ui/Section';
import type { GoalFormValues } from './goalForm';

interface LimitFieldsProps {
  control: Control<GoalFormValues, unknown, GoalTerms>;
  interval: Limit['interval'];
  measures: readonly LimitMeasure[];
}

export function LimitFields({ control, interval, measures }: LimitFieldsProps): ReactNode {
  const formatter = useFormatter();
  const firstWeekday = useFirstWeekday();
  const { value: measure, onChange } = useController({ control, name: 'measure' }).field;
  const selectedKey = measure && getLimitMeasureKey(measure);
  const periodHint =
    interval === 'week'
      ? `Your week starts on ${formatWeekday(firstWeekday, 'longWeekday', formatter)}.`
      : `Your day starts at ${formatter.formatHour(formatter.dayStartHour)}.`;

  return (
    <>
      <Section title="Count in">
        <Row role="radiogroup" aria-label="Count in" gap="sm" canWrap>
          {measures.map((option) => (
            <Chip
              key={getLimitMeasureKey(option)}
              role="radio"
              label={formatLimitMeasure(option)}
              isSelected={getLimitMeasureKey(option) === selectedKey}
              onPress={() => onChange(option)}
            />
          ))}
          <Chip
            role="radio"
            label="a new unit"
            isSelected={measure === null}
            onPress={() => onChange(null)}
          />
        </Row>
        {measure?.kind === 'standardDrink' && (
          <Footnote>{describeStandardDrink(measure.standard)}</Footnote>
        )}
        {measure?.kind === 'doseCount' && (
          <Footnote>Each entry is one dose, whatever its amount.</Footnote>
        )}
      </Section>
      {measure === null && (
        <FormTextField
          control={control}
          name="unitName"
          label="Unit name"
          hint="What you count, such as cigarette or can. Choose it as the unit when you log."
          autoCapitalize="none"
          maxLength={MAX_CUSTOM_UNIT_NAME_LENGTH}
        />
      )}
      <FormTextField
        control={control}
        name="value"
        label={`Your limit per ${interval}`}
        hint={periodHint}
        inputMode={measure?.kind === 'useDays' ? 'numeric' : 'decimal'}
      />
    </>
  );
}
