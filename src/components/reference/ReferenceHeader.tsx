import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { resolveSubstanceName } from '../../domain/journal/substanceIdentity';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { getClassLabel, isReferenceSubstance } from '../../domain/substances/substance';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { ColorBadge } from '../../ui/Badge';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/graphics/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import { useSubstanceColors } from '../substance/useSubstanceColors';

/** A longer name gets a smaller title, so that no word breaks on a narrow phone. */
const MAX_LARGE_TITLE_LENGTH = 14;

interface UsageSummaryProps {
  lastTime: string;
  count: number;
  onPress?: () => void;
}

function UsageSummary({ lastTime, count, onPress }: UsageSummaryProps): ReactNode {
  const formatter = useFormatter();
  const nowMs = useStoreState((state) => state.nowMs);
  const timeText =
    Date.parse(lastTime) > nowMs
      ? 'Upcoming'
      : `Last logged ${formatter.formatTimeAgo(lastTime, nowMs)}`;
  const summary = (
    <Text variant="footnote" color={onPress === undefined ? 'secondaryText' : 'accent'}>
      {`${timeText} · ${count === 1 ? 'once' : formatter.formatCount(count, 'time')}`}
    </Text>
  );
  if (onPress === undefined) {
    return summary;
  }
  return (
    <Touchable accessibilityHint="Opens your history" onPress={onPress} style={styles.link}>
      {summary}
      <Icon icon={ChevronRight} size={14} />
    </Touchable>
  );
}

interface ReferenceHeaderProps {
  substanceKey: SubstanceKey;
  onOpenHistory?: () => void;
}

export function ReferenceHeader({ substanceKey, onOpenHistory }: ReferenceHeaderProps): ReactNode {
  const getSubstanceColor = useSubstanceColors();
  const journal = useStoreState((state) => state.journal);
  const ingestions = useMemo(
    () => journal.ingestions.filter((ingestion) => ingestion.substanceKey === substanceKey),
    [journal.ingestions, substanceKey],
  );

  const [lastIngestion] = ingestions;
  const substance = journal.catalog.get(substanceKey);
  const name = resolveSubstanceName(journal, substanceKey);
  const classLabel = substance === undefined ? null : getClassLabel(substance);
  const aliases = isReferenceSubstance(substance) ? substance.aliases : [];
  return (
    <Column gap="sm">
      <Text
        role="heading"
        variant={name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </Text>
      <Row gap="sm" canWrap>
        {classLabel !== null && (
          <ColorBadge label={classLabel} color={getSubstanceColor(substanceKey)} />
        )}
        {lastIngestion !== undefined && (
          <UsageSummary
            lastTime={lastIngestion.record.time}
            count={ingestions.length}
            onPress={onOpenHistory}
          />
        )}
      </Row>
      {aliases.length > 0 && (
        <Text variant="footnote" color="secondaryText">
          Also known as {aliases.join(', ')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from making the line taller than its text.
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
});
