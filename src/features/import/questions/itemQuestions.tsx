// The questions that list each mood label, substance or row that they concern.

import type { ReactNode } from 'react';
import { MoodPicker } from '../../../components/mood/MoodPicker';
import { UNIT_OPTIONS } from '../../../components/substance/unitOptions';
import type { UnreadableRow } from '../../../domain/import/questions';
import { truncateText } from '../../../lib/text/transformText';
import { useFormatter } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/controls/Chip';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { PagedItems } from './PagedItems';
import type { QuestionProps } from './questionProps';

/** A file with shifted columns has a different, long label in every row. */
const MAX_LABEL_LENGTH = 60;

export function MoodLevels({ question, onChange }: QuestionProps<'moodLevels'>): ReactNode {
  const { formatCount } = useFormatter();
  return (
    <PagedItems items={question.labels}>
      {(labels) =>
        labels.map((item, index) => (
          <Card
            key={item.label}
            title={`“${truncateText(item.label, MAX_LABEL_LENGTH)}”`}
            accessory={
              <Column>
                <Text variant="footnote" color="secondaryText">
                  {formatCount(item.entryCount, 'entry', 'entries')}
                </Text>
              </Column>
            }
          >
            <MoodPicker
              optionRole="radio"
              selectedMood={item.level}
              onSelect={(level) =>
                onChange({ ...question, labels: question.labels.with(index, { ...item, level }) })
              }
            />
          </Card>
        ))
      }
    </PagedItems>
  );
}

export function DoseUnits({ question, onChange }: QuestionProps<'doseUnits'>): ReactNode {
  return (
    <PagedItems items={question.substances}>
      {(substances) =>
        substances.map((item, index) => (
          <Card
            key={item.substanceName}
            title={truncateText(item.substanceName, MAX_LABEL_LENGTH)}
            description={item.sampleValues.join(' · ')}
          >
            <Row canWrap gap="sm" role="radiogroup" aria-label={`Unit of ${item.substanceName}`}>
              {[...UNIT_OPTIONS, { value: null, label: 'Unknown' }].map(
                ({ value: unit, label }) => (
                  <Chip
                    key={label}
                    role="radio"
                    label={label}
                    isSelected={unit === item.unit}
                    onPress={() =>
                      onChange({
                        ...question,
                        substances: question.substances.with(index, { ...item, unit }),
                      })
                    }
                  />
                ),
              )}
            </Row>
          </Card>
        ))
      }
    </PagedItems>
  );
}

export function UnreadableRows({ rows }: { rows: readonly UnreadableRow[] }): ReactNode {
  return (
    <PagedItems items={rows}>
      {(visibleRows) =>
        visibleRows.map(({ rowNumber, text, problem }) => (
          <Card key={rowNumber} title={`Row ${rowNumber}`} description={text}>
            <Text variant="subhead" color="warning">
              {problem}
            </Text>
          </Card>
        ))
      }
    </PagedItems>
  );
}
