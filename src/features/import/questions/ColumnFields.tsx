import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { TONES } from '../../../ui/theme/tones';
import { ColumnFieldSheet, FIELD_LABELS } from './ColumnFieldSheet';
import type { QuestionProps } from './questionProps';

const MAX_TEXT_LENGTH = 30;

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
  const sampleText = column.sampleValues
    .map((value) => truncateText(value, MAX_TEXT_LENGTH).replace(/\s+/g, ' '))
    .join(' · ');
  const tone =
    column.field === 'extra' || column.field === 'ignored' ? TONES.neutral : TONES.accent;
  return (
    <Touchable
      aria-label={joinLabelParts([title, FIELD_LABELS[column.field]])}
      accessibilityHint={sampleText}
      onPress={() =>
        openSheet(
          <ColumnFieldSheet
            title={title}
            sampleText={sampleText}
            selectedField={column.field}
            onSelect={onSelect}
          />,
        )
      }
    >
      <RowContent label={title} description={sampleText}>
        <Row gap="xs" style={[styles.field, { backgroundColor: colors[tone.background] }]}>
          <Text
            variant="subhead"
            weight="semibold"
            color={tone.foreground}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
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
    maxWidth: '65%',
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
});
