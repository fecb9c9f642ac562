import type { ReactNode } from 'react';
import { DeleteAllDataForm } from '../../components/DeleteAllDataForm';
import type { JournalSnapshot } from '../../domain/journal/snapshot';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { RowContent } from '../../ui/lists/ListRow';
import { Section } from '../../ui/Section';

function listCounts(journal: JournalSnapshot): [label: string, count: number][] {
  return [
    ['Ingestions', journal.ingestions.length],
    ['Experiences', journal.experiences.filter(({ record }) => record.kind !== 'dailyLog').length],
    ['Mood entries', journal.moodEntries.length],
    ['Pins', journal.pins.length],
    ['Custom substances', journal.customSubstances.length],
  ];
}

export function DeleteAllDataScreen(): ReactNode {
  const { formatInteger } = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const counts = listCounts(journal).filter(([, count]) => count > 0);
  return (
    <DeleteAllDataForm
      title="This can’t be undone"
      message="Every entry, goal, draft and setting is deleted, and the app starts as new."
    >
      {counts.length > 0 && (
        <Section title="Will be deleted">
          <CardList>
            {counts.map(([label, count]) => (
              <RowContent key={label} label={label} value={formatInteger(count)} />
            ))}
          </CardList>
        </Section>
      )}
    </DeleteAllDataForm>
  );
}
