// The questions that show one example from the file, and each way to read it.

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../../state/StoreContext';
import { Card, CardList } from '../../../ui/Card';
import { RadioRow } from '../../../ui/lists/RadioRow';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import type { QuestionProps } from './questionProps';
import { DATE_ORDER_LABELS } from './questionText';

interface ReadingsProps<Answer> {
  rowText: string;
  options: readonly { answer: Answer; label: string; description: string }[];
  answer: Answer | null;
  onSelect: (answer: Answer) => void;
}

function Readings<Answer extends string | number>({
  rowText,
  options,
  answer,
  onSelect,
}: ReadingsProps<Answer>): ReactNode {
  return (
    <>
      <Section title="In your file">
        <Card background="controlBackground">
          <Text variant="subhead">{rowText}</Text>
        </Card>
      </Section>
      <Section title="It means">
        <View role="radiogroup" aria-label="It means">
          <CardList>
            {options.map((option) => (
              <RadioRow
                key={option.answer}
                label={option.label}
                description={option.description}
                isSelected={option.answer === answer}
                hasIndicator
                onPress={() => onSelect(option.answer)}
              />
            ))}
          </CardList>
        </View>
      </Section>
    </>
  );
}

export function DateReadings({ question, onChange }: QuestionProps<'dateOrder'>): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <Readings
      rowText={question.example.rowText}
      options={question.readings.map(({ answer, value }) => ({
        answer,
        label: formatDate(value, question.hasYear ? 'full' : 'monthDay'),
        description: DATE_ORDER_LABELS[answer],
      }))}
      answer={question.answer}
      onSelect={(answer) => onChange({ ...question, answer })}
    />
  );
}

export function YearReadings({ question, onChange }: QuestionProps<'firstYear'>): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <Readings
      rowText={question.example.rowText}
      options={question.readings.map(({ answer, value: { startDate, endDate } }) => ({
        answer,
        label: formatDate(startDate, 'year'),
        description: `${formatDate(startDate, 'monthDayYear')} – ${formatDate(endDate, 'monthDayYear')}`,
      }))}
      answer={question.answer}
      onSelect={(answer) => onChange({ ...question, answer })}
    />
  );
}

export function NumberReadings({
  question,
  onChange,
}: QuestionProps<'decimalSeparator'>): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <Readings
      rowText={question.example.rowText}
      options={question.readings.map(({ answer, value }) => ({
        answer,
        label: formatNumber(value),
        description: question.example.text.includes(answer) ? 'A decimal number' : 'Thousands',
      }))}
      answer={question.answer}
      onSelect={(answer) => onChange({ ...question, answer })}
    />
  );
}

export function SplitDoseReadings({ question, onChange }: QuestionProps<'splitDose'>): ReactNode {
  const { rowText, doseText, nextTitle, nextText } = question.example;
  return (
    <Readings
      rowText={rowText}
      options={[
        {
          answer: 'oneCell',
          label: 'One number',
          description: `The dose is ${doseText},${nextText}`,
        },
        {
          answer: 'twoCells',
          label: 'Two cells',
          description: `The dose is ${doseText}, and ${nextTitle} is “${nextText}”`,
        },
      ]}
      answer={question.answer}
      onSelect={(answer) => onChange({ ...question, answer })}
    />
  );
}
