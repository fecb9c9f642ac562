import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { Experience } from '../../../domain/schemas/experience';
import { listRunningIngestions } from '../../../domain/timeline/running';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { useStackNavigation } from '../../../navigation/routes';
import { useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/Button';
import { CardList } from '../../../ui/Card';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { TimedNoteSheet } from './TimedNoteSheet';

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
    <>
      <Row gap="sm" canWrap>
        <Button
          label="Ingestion"
          accessibilityLabel="Add ingestion"
          icon={Plus}
          variant="secondary"
          isFlexible
          onPress={() => openIngestionSheet({ mode: 'log', experienceId: experience.id })}
        />
        <Button
          label="Note"
          accessibilityLabel="Add note"
          icon={NotebookPen}
          variant="secondary"
          isFlexible
          onPress={() => openSheet(<TimedNoteSheet experience={experience} />)}
        />
      </Row>
      {isRunning && (
        <CardList>
          <ListRow
            label="Show to a helper"
            icon={LifeBuoy}
            onPress={() => navigation.navigate('HelperSummary')}
          />
        </CardList>
      )}
    </>
  );
}
