import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ImportPlan } from '../../domain/import/importPlan';
import type { LabeledCount } from '../../domain/import/reasons';
import { listValues } from '../../domain/revisions/items';
import type { ItemKind } from '../../domain/schemas/revisionLog';
import { groupBy } from '../../lib/arrays/groupBy';
import { capitalizeText } from '../../lib/text/transformText';
import { useFormatter } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { RowContent } from '../../ui/lists/ListRow';
import { Footnote, Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { describeSetting, getSettingLabel } from './differences/settingText';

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

function listOtherCounts({
  kind,
  addedItems,
  change,
}: ImportPlan): [label: string, count: number][] {
  const countItems = (...kinds: ItemKind[]): number =>
    addedItems.filter((item) => kinds.includes(item.kind)).length;
  return [
    ['Notes for entries you have', countItems('notes', 'timedNote', 'ingestion')],
    ['Titles, ratings and favorites', countItems('title', 'rating', 'favorite', 'moodEntry')],
    ['Goals', countItems('goal')],
    ['Pins', countItems('pin')],
    ['Custom substances', countItems('customSubstance')],
    kind === 'restore'
      ? ['Substance colors and units', countItems('preference')]
      : ['Substance colors', change.savedRecords.substancePreferences.length],
  ];
}

export function AddedCounts({ plan }: { plan: ImportPlan }): ReactNode {
  const { kind, newCounts, change } = plan;
  const hasNewEntries = Object.values(newCounts).some((count) => count > 0);
  const otherCounts = listOtherCounts(plan).filter(([, count]) => count > 0);
  if (!hasNewEntries && otherCounts.length === 0) {
    return null;
  }
  return (
    <Section title="Will be added">
      <CardList>
        {hasNewEntries && <CountRow label="Experiences" count={newCounts.experiences} />}
        {hasNewEntries && <CountRow label="Ingestions" count={newCounts.ingestions} />}
        {hasNewEntries && <CountRow label="Mood entries" count={newCounts.moodEntries} />}
        {otherCounts.map(([label, count]) => (
          <CountRow key={label} label={label} count={count} />
        ))}
      </CardList>
      {kind === 'import' && change.settings !== undefined && (
        <Footnote>
          Medication that is new to your journal is excluded from the sober streak.
        </Footnote>
      )}
    </Section>
  );
}

export function RestoredSettings({ plan }: { plan: ImportPlan }): ReactNode {
  const context = { catalog: plan.catalog, formatter: useFormatter() };
  const valuesByName = groupBy(listValues(plan.addedItems, 'setting'), ({ name }) => name);
  if (valuesByName.size === 0) {
    return null;
  }
  return (
    <Section title="Settings from the backup">
      <CardList>
        {[...valuesByName].map(([name, values]) => (
          <View key={name} accessible>
            <RowContent
              label={getSettingLabel(name)}
              value={describeSetting(name, values, context)}
            />
          </View>
        ))}
      </CardList>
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
