import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import type { ExperienceDraft } from '../../../domain/schemas/drafts';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import type { LocalDate } from '../../../domain/time/localDate';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { CardList } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { FieldError } from '../../../ui/fields/FieldError';
import { IconTile } from '../../../ui/graphics/IconTile';
import { RowContent } from '../../../ui/lists/ListRow';
import { Section } from '../../../ui/Section';
import { DraftIngestionRow } from './DraftIngestionRow';

/** The rows are not virtualized, and an imported experience can have thousands. */
const PAGE_SIZE = 25;

interface DraftIngestionsProps {
  control: Control<ExperienceDraft>;
  draft: ExperienceDraft;
  /** The stored ingestions with the changes of `draft`, oldest first. */
  ingestions: readonly DatedIngestion[];
  /** The day on which new ingestions start. */
  date: LocalDate | undefined;
  /** Called instead of removing the only ingestion. */
  onRemoveLast: (() => void) | undefined;
}

export function DraftIngestions({
  control,
  draft,
  ingestions,
  date,
  onRemoveLast,
}: DraftIngestionsProps): ReactNode {
  const openIngestionSheet = useOpenIngestionSheet();
  const { field, fieldState } = useController({ control, name: 'ingestions' });
  const { field: removedIdsField } = useController({ control, name: 'removedIngestionIds' });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function listOtherIngestions(ingestion: Ingestion): Ingestion[] {
    return draft.ingestions.filter(({ id }) => id !== ingestion.id);
  }

  function openSheet(ingestion?: Ingestion): void {
    openIngestionSheet({
      mode: 'draft',
      draft,
      ingestion,
      date,
      onSubmit: (submittedIngestion) =>
        field.onChange([...listOtherIngestions(submittedIngestion), submittedIngestion]),
    });
  }

  function removeIngestion(ingestion: Ingestion): void {
    if (ingestions.length === 1 && onRemoveLast !== undefined) {
      onRemoveLast();
      return;
    }
    field.onChange(listOtherIngestions(ingestion));
    removedIdsField.onChange([...draft.removedIngestionIds, ingestion.id]);
  }

  return (
    <Section title="Ingestions">
      <CardList>
        {ingestions.length === 0 && (
          <RowContent
            leading={<IconTile icon={Clock} tone="neutral" />}
            label="Nothing added yet"
            description="An ingestion is what you took, how much and when."
          />
        )}
        {ingestions.length > visibleCount && (
          <Button
            label="Show earlier ingestions"
            variant="text"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {ingestions.slice(-visibleCount).map((ingestion) => (
          <DraftIngestionRow
            key={ingestion.record.id}
            ingestion={ingestion}
            onEdit={() => openSheet(ingestion.record)}
            onRemove={() => removeIngestion(ingestion.record)}
          />
        ))}
      </CardList>
      <Button label="Add ingestion" icon={Plus} variant="secondary" onPress={openSheet} />
      {fieldState.error?.message !== undefined && <FieldError message={fieldState.error.message} />}
    </Section>
  );
}
