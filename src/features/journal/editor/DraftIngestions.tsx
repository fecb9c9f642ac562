import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { DoseListRow } from '../../../components/experience/DoseListRow';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import { saveDraftIngestion } from '../../../domain/journal/experienceDraft';
import type { FormSave } from '../../../domain/journal/formSave';
import type { ExperienceDraft } from '../../../domain/schemas/drafts';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import { getNameAfterSave } from '../../../domain/substances/brandNames';
import { capitalizeText } from '../../../lib/text/transformText';
import { formatDose } from '../../../locale/doseLabels';
import { formatEntryDateTime } from '../../../locale/timeLabels';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { isEditorSheetDraft } from '../../../state/draftActions';
import { useFormatter, useStore, useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { TrailingIconButton } from '../../../ui/controls/TrailingIconButton';
import { showToast } from '../../../ui/feedback/toast';
import { FieldError } from '../../../ui/fields/FieldError';
import { IconTile } from '../../../ui/graphics/IconTile';
import { RowContent } from '../../../ui/lists/ListRow';
import { Section } from '../../../ui/Section';
import type { ExperienceForm } from './useExperienceForm';

/** The rows are not virtualized, and an imported experience can have thousands. */
const PAGE_SIZE = 25;

interface DraftIngestionsProps {
  experienceForm: ExperienceForm;
  /** The stored ingestions with the changes of the draft, oldest first. */
  ingestions: readonly DatedIngestion[];
  /** Called instead of removing the only ingestion. */
  onRemoveLast: (() => void) | undefined;
}

export function DraftIngestions({
  experienceForm: { form, draft, writeDraft },
  ingestions,
  onRemoveLast,
}: DraftIngestionsProps): ReactNode {
  const store = useStore();
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const today = useStoreState((state) => state.today);
  const openIngestionSheet = useOpenIngestionSheet();
  const { fieldState } = useController({ control: form.control, name: 'ingestions' });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function updateDraft(fields: Partial<ExperienceDraft>): void {
    form.setValues(fields, { shouldValidate: true });
  }

  function saveIngestion(save: FormSave<Ingestion>): void {
    const nextDraft = saveDraftIngestion(draft, save);
    form.setValues(nextDraft, { shouldValidate: fieldState.invalid });
    // The sheet deletes its own draft next.
    writeDraft(nextDraft);
  }

  function openSheet(ingestionId?: string): void {
    openIngestionSheet({
      mode: 'draft',
      draft,
      ingestion: ingestions.find(({ record }) => record.id === ingestionId)?.record,
      ingestionDraftId: ingestionId,
      onSubmit: saveIngestion,
    });
  }

  const reopenUnsavedSheet = useEffectEvent(() => {
    const sheetDraft = store.getState().drafts.find((item) => isEditorSheetDraft(item, draft.id));
    if (sheetDraft !== undefined) {
      openSheet(sheetDraft.id);
    }
  });
  useEffect(() => reopenUnsavedSheet(), []);

  /** `draft` is the one before the removal, and other rows can have changed since. */
  function restoreIngestion(ingestionId: string): void {
    const current = form.getValues();
    updateDraft({
      ingestions: [
        ...current.ingestions,
        ...draft.ingestions.filter(({ id }) => id === ingestionId),
      ],
      removedIngestionIds: current.removedIngestionIds.filter((id) => id !== ingestionId),
    });
  }

  function removeIngestion(ingestionId: string): void {
    if (ingestions.length === 1 && onRemoveLast !== undefined) {
      onRemoveLast();
      return;
    }
    updateDraft({
      ingestions: draft.ingestions.filter(({ id }) => id !== ingestionId),
      removedIngestionIds: [...draft.removedIngestionIds, ingestionId],
    });
    showToast('Ingestion removed', { label: 'Undo', onPress: () => restoreIngestion(ingestionId) });
  }

  function renderRow({ record, substanceKey }: DatedIngestion): ReactNode {
    const name = getNameAfterSave(journal, record);
    const timeText = formatEntryDateTime(record.time, today, formatter);
    return (
      <DoseListRow
        key={record.id}
        substanceKey={substanceKey}
        name={name}
        details={[`${formatDose(record, formatter)} · ${capitalizeText(record.route)}`, timeText]}
        onPress={() => openSheet(record.id)}
      >
        <TrailingIconButton
          icon={Trash}
          label={`Remove ${name}, ${timeText}`}
          color="secondaryText"
          onPress={() => removeIngestion(record.id)}
        />
      </DoseListRow>
    );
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
        {ingestions.slice(-visibleCount).map(renderRow)}
      </CardList>
      <Button label="Add ingestion" icon={Plus} variant="secondary" onPress={openSheet} />
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
