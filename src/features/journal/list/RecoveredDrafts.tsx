import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../../components/actions/useAsyncAction';
import { useConfirmDiscard } from '../../../components/actions/useConfirm';
import { listDraftIngestions } from '../../../domain/journal/experienceDraft';
import { createDeletedError } from '../../../domain/journal/formSave';
import { findExperience } from '../../../domain/journal/snapshot';
import type { Draft, IngestionDraft } from '../../../domain/schemas/drafts';
import { MAX_TITLE_LENGTH } from '../../../domain/schemas/experience';
import { getSubstanceName } from '../../../domain/substances/catalog';
import { toStoredTime } from '../../../domain/time/timeSelection';
import { truncateText } from '../../../lib/text/transformText';
import { getExperienceTitle } from '../../../locale/experienceTitle';
import { formatEntryDateTime } from '../../../locale/timeLabels';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { useStackNavigation } from '../../../navigation/routes';
import { deleteDraft, isEditorSheetDraft } from '../../../state/draftActions';
import { requireExperience } from '../../../state/experienceActions';
import { useStore, useStoreState } from '../../../state/StoreContext';
import type { StoreState } from '../../../state/storeState';
import { Button } from '../../../ui/controls/Button';
import { Row } from '../../../ui/layout';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { SummaryCard } from '../../../ui/SummaryCard';
import { TimedNoteSheet } from '../timedNote/TimedNoteSheet';

const DRAFT_TITLES: Record<Draft['kind'], string> = {
  experience: 'Unsaved experience',
  ingestion: 'Unsaved ingestion',
  timedNote: 'Unsaved note',
  reflection: 'Unsaved writing',
  moodEntry: 'Unsaved mood entry',
};

function describeDraft(draft: Draft, state: StoreState): string {
  const { journal, formatter, today } = state;
  if (draft.kind === 'moodEntry') {
    return formatter.formatDate(draft.date, 'longWeekdayMonthDay');
  }
  if (draft.kind === 'reflection') {
    const experience = findExperience(journal, draft.experienceId);
    return experience === undefined
      ? 'Deleted experience'
      : getExperienceTitle(experience, journal.catalog, formatter);
  }
  if (draft.kind === 'experience') {
    const ingestionCount = listDraftIngestions(journal, draft).length;
    return draft.title.trim() || formatter.formatCount(ingestionCount, 'ingestion');
  }
  const timeText = formatEntryDateTime(toStoredTime(draft.values.time, state), today, formatter);
  return draft.kind === 'ingestion'
    ? `${getSubstanceName(journal.catalog, draft.values)} · ${timeText}`
    : timeText;
}

/** Returns a function that opens the form in which a draft was written. */
function useOpenDraft(): (draft: Draft) => void {
  const store = useStore();
  const navigation = useStackNavigation();
  const openSheet = useOpenSheet();
  const openIngestionSheet = useOpenIngestionSheet();

  function openIngestionDraft({ id, target }: IngestionDraft): void {
    if (target.mode === 'log') {
      openIngestionSheet({ ...target, ingestionDraftId: id });
    } else if (target.mode === 'draft') {
      const { experienceId, date } = target;
      navigation.navigate('ExperienceEditor', { experienceId, date });
    } else {
      const { ingestions } = requireExperience(store, target.experienceId);
      const ingestion = ingestions.find((item) => item.id === id);
      if (ingestion === undefined) {
        throw createDeletedError('ingestion');
      }
      openIngestionSheet({ ...target, ingestion });
    }
  }

  const [openDraft] = useAsyncAction(async (draft: Draft) => {
    switch (draft.kind) {
      case 'experience':
        return navigation.navigate('ExperienceEditor', { experienceId: draft.id });
      case 'reflection':
        return navigation.navigate('Reflection', { experienceId: draft.experienceId });
      case 'moodEntry':
        return navigation.navigate('MoodEntry', { moodEntryId: draft.id });
      case 'ingestion':
        return openIngestionDraft(draft);
      case 'timedNote': {
        const experience = requireExperience(store, draft.experienceId);
        return openSheet(<TimedNoteSheet experience={experience} noteId={draft.id} />);
      }
    }
  });
  return openDraft;
}

function RecoveredDraftCard({ draft }: { draft: Draft }): ReactNode {
  const store = useStore();
  const openDraft = useOpenDraft();
  const description = useStoreState((state) => describeDraft(draft, state));
  const confirmDiscard = useConfirmDiscard();

  const [discardDraft] = useAsyncAction(async () => {
    if (await confirmDiscard()) {
      await deleteDraft(store, draft.id);
    }
  }, DELETE_FAILURE_MESSAGE);

  return (
    <SummaryCard
      icon={FilePenLine}
      tone="warning"
      title={DRAFT_TITLES[draft.kind]}
      subtitle={truncateText(description, MAX_TITLE_LENGTH)}
    >
      <Row gap="sm" canWrap>
        <Button label="Discard draft" variant="neutralText" isFlexible onPress={discardDraft} />
        <Button
          label="Open draft"
          variant="secondary"
          isFlexible
          onPress={() => openDraft(draft)}
        />
      </Row>
    </SummaryCard>
  );
}

export function RecoveredDrafts(): ReactNode {
  const recoveredDrafts = useStoreState(
    useShallow(({ drafts, recoveredDraftIds }) =>
      drafts.filter(({ id }) => recoveredDraftIds.includes(id)),
    ),
  );
  // An editor reopens the sheet that was above it, so the two share a card.
  return recoveredDrafts
    .filter((draft) => !recoveredDrafts.some(({ id }) => isEditorSheetDraft(draft, id)))
    .map((draft) => <RecoveredDraftCard key={draft.id} draft={draft} />);
}
