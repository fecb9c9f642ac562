import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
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

const MIN_BUTTON_WIDTH = 136;

export function ExperienceActions({ experience }: { experience: Experience }): ReactNode {
  const navigation = useStackNavigation();
  const { fontScale } = useWindowDimensions();
  const openSheet = useOpenSheet();
  const openIngestionSheet = useOpenIngestionSheet();
  const isRunning = useStoreState(({ journal, nowMs }) =>
    listRunningIngestions(journal, nowMs).some(
      ({ experienceId }) => experienceId === experience.id,
    ),
  );
  // Equal widths, and one button per line once large text no longer fits beside the other.
  const buttonStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <>
      <Row gap="sm" canWrap>
        <View style={buttonStyle}>
          <Button
            label="Ingestion"
            accessibilityLabel="Add ingestion"
            icon={Plus}
            variant="secondary"
            onPress={() => openIngestionSheet({ mode: 'log', experienceId: experience.id })}
          />
        </View>
        <View style={buttonStyle}>
          <Button
            label="Note"
            accessibilityLabel="Add note"
            icon={NotebookPen}
            variant="secondary"
            onPress={() => openSheet(<TimedNoteSheet experience={experience} />)}
          />
        </View>
      </Row>
      {isRunning && (
        <CardList>
          <ListRow
            label="Show to a helper"
            icon={HeartHandshake}
            onPress={() => navigation.navigate('HelperSummary')}
          />
        </CardList>
      )}
    </>
  );
}
