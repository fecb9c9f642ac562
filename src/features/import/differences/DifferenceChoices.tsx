import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DifferenceQuestion } from '../../../domain/import/questions';
import type { Choice } from '../../../domain/merge/comparison';
import type { Difference } from '../../../domain/merge/differences';
import { useFormatter } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Column } from '../../../ui/layout';
import { RadioRow } from '../../../ui/lists/RadioRow';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { PagedItems } from '../questions/PagedItems';
import { getKindText } from './differenceText';
import { describeSubject, describeVersion } from './itemText';

const SIDES = ['stored', 'incoming'] as const;

interface DifferenceCardProps {
  question: DifferenceQuestion;
  difference: Difference;
  onSelect: (choice: Choice) => void;
}

function DifferenceCard({ question, difference, onSelect }: DifferenceCardProps): ReactNode {
  const context = { catalog: question.catalog, formatter: useFormatter() };
  const { title, subtitle } = describeSubject(difference, context);
  const { actions } = getKindText(question);
  const [{ combined }] = difference.comparisons;
  const renderOption = (choice: Choice, description: string | undefined): ReactNode => (
    <RadioRow
      key={choice}
      label={actions[choice]}
      description={description}
      isSelected={choice === difference.choice}
      hasIndicator
      onPress={() => onSelect(choice)}
    />
  );
  return (
    <View role="radiogroup" aria-label={`${title}, ${subtitle}`}>
      <CardList>
        <Column gap="xxs" style={styles.heading}>
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {subtitle}
          </Text>
        </Column>
        {SIDES.map((side) => renderOption(side, describeVersion(difference, side, context)))}
        {combined !== undefined && renderOption('combined', 'One text after the other')}
      </CardList>
    </View>
  );
}

interface DifferenceChoicesProps {
  question: DifferenceQuestion;
  /** Receives `question` with other choices. */
  onChange: (question: DifferenceQuestion) => void;
}

export function DifferenceChoices({ question, onChange }: DifferenceChoicesProps): ReactNode {
  const { differences } = question;
  const { actions } = getKindText(question);
  return (
    <>
      {differences.length > 1 && (
        <Section title="For all">
          <SegmentedControl
            accessibilityLabel="For all"
            options={SIDES.map((value) => ({ value, label: actions[value] }))}
            value={SIDES.find((side) => differences.every(({ choice }) => choice === side)) ?? null}
            onChange={(choice) =>
              onChange({
                ...question,
                differences: differences.map((item) => ({ ...item, choice })),
              })
            }
          />
        </Section>
      )}
      <PagedItems items={differences}>
        {(visibleDifferences) =>
          visibleDifferences.map((difference, index) => (
            <DifferenceCard
              key={difference.id}
              question={question}
              difference={difference}
              onSelect={(choice) =>
                onChange({
                  ...question,
                  differences: differences.with(index, { ...difference, choice }),
                })
              }
            />
          ))
        }
      </PagedItems>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.md },
});
