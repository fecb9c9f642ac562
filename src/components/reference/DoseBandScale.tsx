import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDoseBandLabel } from '../../domain/dose/doseBands';
import type { Ingestion } from '../../domain/schemas/ingestion';
import type { RouteInfo } from '../../domain/schemas/reference';
import { getSubstanceKey, type Substance } from '../../domain/substances/substance';
import { formatUnit } from '../../locale/doseLabels';
import { useFormatter } from '../../state/StoreContext';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { useSubstanceColors } from '../substance/useSubstanceColors';
import { listDoseSegments } from './doseSegments';

const UNMARKED_OPACITY = 0.22;

interface DoseBandScaleProps {
  substance: Substance;
  routeInfo: RouteInfo;
  /** Marks the band of this dose, and adds a caption. Without it, higher bands are darker. */
  amount?: Pick<Ingestion, 'dose' | 'unit'>;
}

/** Renders nothing for a route without dose bands. */
export function DoseBandScale({ substance, routeInfo, amount }: DoseBandScaleProps): ReactNode {
  const formatter = useFormatter();
  const getSubstanceColor = useSubstanceColors();
  const segments = listDoseSegments(routeInfo, formatter);
  if (segments.length === 0) {
    return null;
  }

  const backgroundColor = getSubstanceColor(getSubstanceKey(substance));
  const unit = formatUnit(routeInfo.doseUnit, substance);
  const markedLabel = amount === undefined ? null : getDoseBandLabel(amount, routeInfo);
  const isOffScale = markedLabel !== null && segments.every(({ label }) => label !== markedLabel);
  const description = [
    `Dose ranges: ${segments.map(({ label, boundText }) => `${label} ${boundText} ${unit}`).join(', ')}.`,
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
        {segments.map(({ label, boundText }, index) => {
          const isMarked = label === markedLabel;
          const markOpacity = isMarked ? 1 : UNMARKED_OPACITY;
          const opacity = amount === undefined ? (index + 1) / segments.length : markOpacity;
          return (
            <View key={label} style={styles.segment}>
              <View style={[styles.bar, { backgroundColor, opacity }]} />
              <Text
                variant="caption"
                color={isMarked ? 'text' : 'secondaryText'}
                weight={isMarked ? 'semibold' : 'regular'}
                style={styles.label}
              >
                {label}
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
      {amount !== undefined && (
        <Text variant="caption" color="secondaryText">
          Reference ranges in {unit}, for information only.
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
