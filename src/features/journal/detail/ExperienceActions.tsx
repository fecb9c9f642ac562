import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { Experience } from '../../../domain/schemas/experience';
import { listRunningIngestions } from '../../../domain/timeline/running';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { useStackNavigation } from '../../../navigation/routes';
import { useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { Column, Row } from '../../../ui/layout';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { TimedNoteSheet } from '../timedNote/TimedNoteSheet';
import { ActionTile } from './ActionTile';
import { WriteTile } from './ExperienceReflection';

export function ExperienceActions({ experience }: { experience: Experience }): ReactNode {
  const navigation = useStackNavigation();
  const openSheet = useOpenSheet();
  const openIngestionSheet = useOpenIngestionSheet();
  const isRunning = useStoreState(({ journal, nowMs }) =>
    listRunningIngestions(journal, nowMs).some(
      ({ experienceId }) => experienceId === experience.id,
    ),
  );
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch" canWrap>
        <ActionTile
          icon={Plus}
          label="Ingestion"
          accessibilityLabel="Add ingestion"
          onPress={() =>
            openIngestionSheet({
              mode: 'log',
              entryTarget: { kind: 'experience', experienceId: experience.id },
            })
          }
        />
        <ActionTile
          icon={NotebookPen}
          label="Note"
          accessibilityLabel="Add note"
          onPress={() => openSheet(<TimedNoteSheet experience={experience} />)}
        />
        <WriteTile experienceId={experience.id} />
      </Row>
      {isRunning && (
        <Button
          variant="secondary"
          icon={HeartHandshake}
          label="Show to a helper"
          onPress={() => navigation.navigate('HelperSummary')}
        />
      )}
    </Column>
  );
}
