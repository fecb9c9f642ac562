import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OptionSheet } from '../../../components/forms/OptionRow';
import {
  isRepeatableField,
  type AssignedColumn,
  type ColumnField,
} from '../../../domain/import/questions';
import { truncateText } from '../../../lib/text/transformText';
import { joinLabelParts } from '../../../ui/accessibility/joinLabelParts';
import { CardList } from '../../../ui/Card';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Row } from '../../../ui/layout';
import { RowContent } from '../../../ui/lists/ListRow';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { TONES } from '../../../ui/theme/tones';
import type { QuestionProps } from './questionProps';

const MAX_TEXT_LENGTH = 30;

const FIELD_LABELS: Record<ColumnField, string> = {
  date: 'Date',
  time: 'Time',
  dayPeriod: 'AM or PM',
  timeZone: 'Time zone',
  substance: 'Substance',
  dose: 'Dose',
  substanceDose: 'Doses of one substance',
  unit: 'Unit',
  route: 'Route',
  estimate: 'Estimate',
  customUnit: 'Custom unit',
  customUnitCount: 'Unit count',
  customUnitAmount: 'Amount per unit',
  mood: 'Mood',
  tags: 'Mood tags',
  title: 'Title',
  experienceNotes: 'Experience notes',
  experienceId: 'Experience ID',
  note: 'Note',
  extra: 'Add to note',
  ignored: 'Leave out',
};

const FIELD_DESCRIPTIONS: Partial<Record<ColumnField, string>> = {
  date: 'With or without a time',
  substanceDose: 'Named after the column',
  extra: 'With the column’s name before it',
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
  'estimate',
  'substanceDose',
  'extra',
  'ignored',
];

/** A column that loses its field to `changedColumn` goes to the note. */
function assignField(
  columns: readonly AssignedColumn[],
  changedColumn: AssignedColumn,
  field: ColumnField,
): AssignedColumn[] {
  return columns.map((column) => {
    if (column === changedColumn) {
      return { ...column, field };
    }
    return column.field === field && !isRepeatableField(field)
      ? { ...column, field: 'extra' }
      : column;
  });
}

interface ColumnRowProps {
  column: AssignedColumn;
  onSelect: (field: ColumnField) => void;
}

function ColumnRow({ column, onSelect }: ColumnRowProps): ReactNode {
  const { colors } = useTheme();
  const openSheet = useOpenSheet();
  const title = truncateText(column.title, MAX_TEXT_LENGTH);
  const samples = column.sampleValues
    .map((value) => truncateText(value, MAX_TEXT_LENGTH).replace(/\s+/g, ' '))
    .join(' · ');
  const options = [...new Set([...OFFERED_FIELDS, column.field])].map((field) => ({
    value: field,
    label: FIELD_LABELS[field],
    description: FIELD_DESCRIPTIONS[field],
  }));
  const tone =
    column.field === 'extra' || column.field === 'ignored' ? TONES.neutral : TONES.accent;
  return (
    <Touchable
      aria-label={joinLabelParts([title, FIELD_LABELS[column.field]])}
      accessibilityHint={samples}
      onPress={() =>
        openSheet(
          <OptionSheet title={title} options={options} value={column.field} onSave={onSelect} />,
        )
      }
    >
      <RowContent label={title} description={samples}>
        <Row gap="xs" style={[styles.field, { backgroundColor: colors[tone.background] }]}>
          <Text variant="subhead" weight="semibold" color={tone.foreground}>
            {FIELD_LABELS[column.field]}
          </Text>
          <Icon icon={ChevronDown} color={tone.foreground} size={16} />
        </Row>
      </RowContent>
    </Touchable>
  );
}

export function ColumnFields({ question, onChange }: QuestionProps<'columns'>): ReactNode {
  const { columns } = question;
  return (
    <CardList>
      {columns.map((column, index) => (
        <ColumnRow
          key={index}
          column={column}
          onSelect={(field) =>
            onChange({ ...question, columns: assignField(columns, column, field) })
          }
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  field: {
    maxWidth: '55%',
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
});
