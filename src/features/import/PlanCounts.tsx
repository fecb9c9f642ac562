import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ImportPlan } from '../../domain/import/importPlan';
import type { LabeledCount } from '../../domain/import/reasons';
import { capitalizeText } from '../../lib/text/transformText';
import { useFormatter } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { RowContent } from '../../ui/lists/ListRow';
import { Footnote, Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

function CountRow({ label, count }: { label: string; count: number }): ReactNode {
  const countText = useFormatter().formatInteger(count);
  return (
    <View accessible role="summary" aria-label={`${label}, ${countText}`}>
      <RowContent label={label}>
        <Text weight="semibold" color={count === 0 ? 'secondaryText' : 'text'} isTabular>
          {countText}
        </Text>
      </RowContent>
    </View>
  );
}

export function AddedCounts({ plan }: { plan: ImportPlan }): ReactNode {
  const { kind, newCounts, change } = plan;
  const { customSubstances, substancePreferences, goals, pins } = change.savedRecords;
  const isRestore = kind === 'restore';
  return (
    <Section title="Will be added">
      <CardList>
        <CountRow label="Experiences" count={newCounts.experiences} />
        <CountRow label="Ingestions" count={newCounts.ingestions} />
        <CountRow label="Mood entries" count={newCounts.moodEntries} />
        {goals.length > 0 && <CountRow label="Goals" count={goals.length} />}
        {pins.length > 0 && <CountRow label="Pins" count={pins.length} />}
        {isRestore && customSubstances.length > 0 && (
          <CountRow label="Custom substances" count={customSubstances.length} />
        )}
        {substancePreferences.length > 0 && (
          <CountRow
            label={isRestore ? 'Substance colors and units' : 'Substance colors'}
            count={substancePreferences.length}
          />
        )}
      </CardList>
      {isRestore && (
        <Footnote>
          {change.settings === undefined
            ? 'Your current settings stay as they are.'
            : 'Your journal is empty, so the backup’s settings are restored too.'}
        </Footnote>
      )}
    </Section>
  );
}

interface ReasonCountListProps {
  title: string;
  counts: readonly LabeledCount[];
}

export function ReasonCountList({ title, counts }: ReasonCountListProps): ReactNode {
  if (counts.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <CardList>
        {counts.map(({ reason, label, count }) => (
          <CountRow key={reason} label={capitalizeText(label)} count={count} />
        ))}
      </CardList>
    </Section>
  );
}
