import type { ReactNode } from 'react';
import type { ColumnField } from '../../../domain/import/questions';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/controls/Chip';
import { Row } from '../../../ui/layout';
import { Footnote } from '../../../ui/Section';
import { Sheet } from '../../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../../../ui/sheet/SheetPage';
import { Text } from '../../../ui/Text';

export const FIELD_LABELS: Record<ColumnField, string> = {
  date: 'Date',
  time: 'Time',
  dayPeriod: 'AM or PM',
  timeZone: 'Time zone',
  substance: 'Substance',
  dose: 'Dose',
  substanceDose: 'One substance',
  unit: 'Unit',
  route: 'Route',
  estimate: 'Estimate',
  customUnit: 'Custom unit',
  customUnitCount: 'Unit count',
  customUnitAmount: 'Amount per unit',
  mood: 'Mood',
  sleep: 'Sleep, 1 to 5',
  craving: 'Craving, 1 to 5',
  tags: 'Mood tags',
  title: 'Title',
  experienceNotes: 'Experience notes',
  experienceId: 'Experience ID',
  note: 'Note',
  extra: 'Add to note',
  ignored: 'Leave out',
};

/** The other fields are found only by their titles. */
const OFFERED_FIELDS: readonly ColumnField[] = [
  'date',
  'time',
  'substance',
  'dose',
  'unit',
  'route',
  'note',
  'title',
  'mood',
  'tags',
  'sleep',
  'craving',
  'estimate',
  'substanceDose',
  'extra',
  'ignored',
];

interface ColumnFieldSheetProps {
  title: string;
  sampleText: string;
  selectedField: ColumnField;
  onSelect: (field: ColumnField) => void;
}

export function ColumnFieldSheet({
  title,
  sampleText,
  selectedField,
  onSelect,
}: ColumnFieldSheetProps): ReactNode {
  const { closeSheet } = useCurrentSheet();

  function selectField(field: ColumnField): void {
    onSelect(field);
    closeSheet();
  }

  return (
    <Sheet>
      <FittedSheetPage title={title}>
        {sampleText !== '' && (
          <Card background="controlBackground">
            <Text variant="subhead">{sampleText}</Text>
          </Card>
        )}
        <Row canWrap gap="sm" role="radiogroup" aria-label={title}>
          {[...new Set([...OFFERED_FIELDS, selectedField])].map((field) => (
            <Chip
              key={field}
              role="radio"
              label={FIELD_LABELS[field]}
              isSelected={field === selectedField}
              onPress={() => selectField(field)}
            />
          ))}
        </Row>
        <Footnote>
          “One substance” is for a column with the doses of a single substance. You can say which in
          the preview. Sleep is a rating, not hours: 5 is the best. For craving, 1 is none.
        </Footnote>
      </FittedSheetPage>
    </Sheet>
  );
}
