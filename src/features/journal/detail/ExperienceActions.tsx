import type { LucideIcon } from 'lucide-react-native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Experience } from '../../../domain/schemas/experience';
import { listRunningIngestions } from '../../../domain/timeline/running';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { useStackNavigation } from '../../../navigation/routes';
import { hasReflectionDraft } from '../../../state/reflectionActions';
import { useStoreState } from '../../../state/StoreContext';
import { Touchable } from '../../../ui/controls/Touchable';
import { dismissToasts } from '../../../ui/feedback/toast';
import { Icon } from '../../../ui/graphics/Icon';
import { Row } from '../../../ui/layout';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { HelperSummaryRow } from '../helperSummary/HelperSummaryRow';
import { TimedNoteSheet } from '../timedNote/TimedNoteSheet';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A button with its label below its icon, so that three fit in one row. */
function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: ActionTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.accentBackground }]}
    >
      <Icon icon={icon} />
      <Text variant="footnote" weight="semibold" color="accent" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ExperienceActions({ experience }: { experience: Experience }): ReactNode {
  const navigation = useStackNavigation();
  const openSheet = useOpenSheet();
  const openIngestionSheet = useOpenIngestionSheet();
  const isRunning = useStoreState(({ journal, nowMs }) =>
    listRunningIngestions(journal, nowMs).some(
      ({ experienceId }) => experienceId === experience.id,
    ),
  );
  const hasDraft = useStoreState((state) => hasReflectionDraft(state, experience.id));

  function openReflection(): void {
    // A toast would cover the editor's controls.
    dismissToasts();
    navigation.navigate('Reflection', { experienceId: experience.id });
  }

  return (
    <>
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
        <ActionTile
          icon={hasDraft ? FilePenLine : PenLine}
          label={hasDraft ? 'Continue draft' : 'Write about it'}
          onPress={openReflection}
        />
      </Row>
      {isRunning && <HelperSummaryRow />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  // Gives the tiles with short labels equal widths.
  label: { minWidth: 60 },
});
