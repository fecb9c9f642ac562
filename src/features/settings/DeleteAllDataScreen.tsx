import type { ReactNode } from 'react';
import { DeleteAllDataForm } from '../../components/DeleteAllDataForm';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { RowContent } from '../../ui/lists/ListRow';
import { Section } from '../../ui/Section';

export function DeleteAllDataScreen(): ReactNode {
  const { formatInteger } = useFormatter();
  const { experiences, moodEntries, customSubstances } = useStoreState((state) => state.journal);
  return (
    <DeleteAllDataForm
      title="This can’t be undone"
      message="Every entry, draft and setting is deleted, and the app starts as new."
    >
      <Section title="Will be deleted">
        <CardList>
          <RowContent label="Experiences" value={formatInteger(experiences.length)} />
          <RowContent label="Mood entries" value={formatInteger(moodEntries.length)} />
          <RowContent label="Custom substances" value={formatInteger(customSubstances.length)} />
        </CardList>
      </Section>
    </DeleteAllDataForm>
  );
}
