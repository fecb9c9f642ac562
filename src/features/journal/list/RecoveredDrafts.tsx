import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../../components/actions/useAsyncAction';
import { useConfirmDiscard } from '../../../components/actions/useConfirm';
import { listDraftIngestions } from '../../../domain/journal/experienceDraft';
import type { Draft } from '../../../domain/schemas/drafts';
import { useStackNavigation } from '../../../navigation/routes';
import { deleteDraft } from '../../../state/draftActions';
import { useStore, useStoreState } from '../../../state/StoreContext';
import type { StoreState } from '../../../state/storeState';
import { Card } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { IconTile } from '../../../ui/graphics/IconTile';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

const DRAFT_TITLES = { experience: 'Unsaved experience', moodEntry: 'Unsaved mood entry' };

function describeDraft(draft: Draft, { journal, formatter }: StoreState): string {
  if (draft.kind === 'moodEntry') {
    return formatter.formatDate(draft.date, 'longWeekdayMonthDay');
  }
  const ingestionCount = listDraftIngestions(journal, draft).length;
  return draft.title.trim() || formatter.formatCount(ingestionCount, 'ingestion');
}

function RecoveredDraftCard({ draft }: { draft: Draft }): ReactNode {
  const store = useStore();
  const navigation = useStackNavigation();
  const description = useStoreState((state) => describeDraft(draft, state));
  const confirmDiscard = useConfirmDiscard();

  const [discardDraft] = useAsyncAction(async () => {
    if (await confirmDiscard()) {
      await deleteDraft(store, draft.id);
    }
  }, DELETE_FAILURE_MESSAGE);

  function openDraft(): void {
    if (draft.kind === 'experience') {
      navigation.navigate('ExperienceEditor', { experienceId: draft.id });
    } else {
      navigation.navigate('MoodEntry', { moodEntryId: draft.id });
    }
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={FilePenLine} tone="warning" />
        <Column isFlexible>
          <Text weight="semibold">{DRAFT_TITLES[draft.kind]}</Text>
          <Text variant="footnote" color="secondaryText" numberOfLines={1}>
            {description}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" canWrap>
        <Button label="Discard draft" variant="neutralText" isFlexible onPress={discardDraft} />
        <Button label="Open draft" variant="secondary" isFlexible onPress={openDraft} />
      </Row>
    </Card>
  );
}

export function RecoveredDrafts(): ReactNode {
  const recoveredDrafts = useStoreState(
    useShallow(({ drafts, recoveredDraftIds }) =>
      drafts.filter(({ id }) => recoveredDraftIds.includes(id)),
    ),
  );
  return recoveredDrafts.map((draft) => <RecoveredDraftCard key={draft.id} draft={draft} />);
}
