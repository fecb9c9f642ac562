import type { ReactNode } from 'react';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { MoodEntrySummary } from '../../../components/mood/MoodEntrySummary';
import type { MoodEntryFields } from '../../../domain/mood/moodEntries';
import type { MoodEntry } from '../../../domain/schemas/moodEntry';
import { saveMoodEntry } from '../../../state/moodActions';
import { useStore } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { ErrorNotice } from '../../../ui/feedback/Notice';
import { Footnote, Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../../../ui/sheet/SheetPage';

interface ReplaceEntrySheetProps {
  storedEntry: MoodEntry;
  newEntry: MoodEntryFields;
  onReplaced: () => void;
}

export function ReplaceEntrySheet({
  storedEntry,
  newEntry,
  onReplaced,
}: ReplaceEntrySheetProps): ReactNode {
  const store = useStore();
  const { closeSheet } = useCurrentSheet();
  const [replaceEntry, { isPending, errorMessage }] = useAsyncAction(async () => {
    await saveMoodEntry(store, newEntry, storedEntry.id);
    closeSheet();
    onReplaced();
  });

  return (
    <Sheet>
      <FittedSheetPage title="Replace entry?">
        <Section title="Already saved">
          <CardList>
            <MoodEntrySummary entry={storedEntry} maxLineCount={6} />
          </CardList>
        </Section>
        <Section title="Replace with">
          <CardList>
            <MoodEntrySummary entry={newEntry} maxLineCount={2} />
          </CardList>
        </Section>
        <Footnote>A day has one entry. Replacing deletes the saved one.</Footnote>
        {errorMessage !== null && <ErrorNotice message={errorMessage} />}
        <Button
          label="Replace"
          variant="destructive"
          isPending={isPending}
          onPress={replaceEntry}
        />
      </FittedSheetPage>
    </Sheet>
  );
}
