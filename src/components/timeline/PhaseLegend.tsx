import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DatedIngestion } from '../../domain/journal/datedRecords';
import { listSubstancePhases } from '../../domain/timeline/substancePhases';
import { useStoreState } from '../../state/StoreContext';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useHasLargeText } from '../../ui/useFontScale';
import { SubstanceDot } from '../substance/SubstanceDot';

interface PhaseLegendProps {
  ingestions: readonly DatedIngestion[];
  timeMs: number;
}

/** Each text is limited to one line, so a drag never moves the chart below it. */
export function PhaseLegend({ ingestions, timeMs }: PhaseLegendProps): ReactNode {
  const catalog = useStoreState((state) => state.journal.catalog);
  const hasLargeText = useHasLargeText();
  const substancePhases = listSubstancePhases(ingestions, catalog, timeMs);
  if (substancePhases.length === 0) {
    return null;
  }
  return (
    <Column gap="xxs">
      {substancePhases.map(({ substanceKey, name, phaseText }) => (
        <Row key={substanceKey} accessible canWrap={hasLargeText} style={styles.row}>
          <SubstanceDot substanceKey={substanceKey} size={8} />
          <Text
            variant="footnote"
            color="secondaryText"
            numberOfLines={1}
            style={[styles.name, hasLargeText && styles.fullWidthName]}
          >
            {name}
          </Text>
          <Text variant="footnote" weight="medium" align="right" numberOfLines={1}>
            {phaseText}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.sm },
  name: { flex: 1, minWidth: '25%' },
  fullWidthName: { minWidth: '90%' },
});
