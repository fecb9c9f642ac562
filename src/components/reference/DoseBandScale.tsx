import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DoseBand } from '../../domain/dose/doseBands';
import type { RouteInfo } from '../../domain/schemas/reference';
import { getSubstanceKey, type Substance } from '../../domain/substances/substance';
import { DOSE_BAND_LABELS } from '../../locale/doseLabels';
import { formatBandUnit } from '../../locale/unitLabels';
import { useFormatter } from '../../state/StoreContext';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { useSubstanceColors } from '../substance/useSubstanceColors';
import { listDoseSegments } from './figureNotes';

const UNMARKED_OPACITY = 0.22;

interface DoseBandScaleProps {
  substance: Substance;
  routeInfo: RouteInfo;
  /** The band of a dose, or null if the dose has none. Without it, higher bands are darker. */
  markedBand?: DoseBand | null;
}

/** Renders nothing for a route without dose bands. */
export function DoseBandScale({ substance, routeInfo, markedBand }: DoseBandScaleProps): ReactNode {
  const formatter = useFormatter();
  const getSubstanceColor = useSubstanceColors();
  const segments = listDoseSegments(routeInfo, formatter);
  if (segments.length === 0) {
    return null;
  }

  const backgroundColor = getSubstanceColor(getSubstanceKey(substance));
  const unit = formatBandUnit(routeInfo, substance);
  const markedLabel = markedBand ? DOSE_BAND_LABELS[markedBand] : null;
  const isOffScale = markedLabel !== null && segments.every(({ band }) => band !== markedBand);
  const rangeTexts = segments.map(
    ({ band, boundText }) => `${DOSE_BAND_LABELS[band]} ${boundText} ${unit}`,
  );
  const description = [
    `Dose ranges: ${rangeTexts.join(', ')}.`,
    markedLabel !== null && `This dose: ${markedLabel}.`,
  ];

  return (
    <Column gap="sm">
      <Row
        accessible
        role="img"
        aria-label={description.filter(Boolean).join(' ')}
        align="flex-start"
        canWrap
        style={styles.scale}
      >
        {segments.map(({ band, boundText }, index) => {
          const isMarked = band === markedBand;
          const markOpacity = isMarked ? 1 : UNMARKED_OPACITY;
          const opacity = markedBand === undefined ? (index + 1) / segments.length : markOpacity;
          return (
            <View key={band} style={styles.segment}>
              <View style={[styles.bar, { backgroundColor, opacity }]} />
              <Text
                variant="caption"
                color={isMarked ? 'text' : 'secondaryText'}
                weight={isMarked ? 'semibold' : 'regular'}
                style={styles.label}
              >
                {DOSE_BAND_LABELS[band]}
              </Text>
              <Text variant="caption" weight="medium">
                {boundText}
              </Text>
            </View>
          );
        })}
      </Row>
      {isOffScale && (
        <Text variant="footnote" weight="semibold">
          {markedLabel}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scale: { columnGap: 3, rowGap: SPACING.sm },
  // Each segment is at least as wide as its label, so large text wraps the row.
  segment: { flexGrow: 1, minWidth: '15%' },
  label: { marginRight: SPACING.xs },
  bar: { height: 8, marginBottom: 6, borderRadius: RADII.pill },
});
