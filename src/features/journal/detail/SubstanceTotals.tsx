import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { sumDoses } from '../../../domain/dose/doseTotal';
import { getDrinkStandard } from '../../../domain/dose/ethanol';
import { hasEthanolAmount } from '../../../domain/dose/measures';
import { listRecords, type DatedIngestion } from '../../../domain/journal/datedRecords';
import {
  groupBySubstance,
  type SubstanceIngestions,
} from '../../../domain/journal/groupBySubstance';
import { describeDoseTotal, DOSE_BAND_LABELS } from '../../../locale/doseLabels';
import { describeStandardDrink } from '../../../locale/unitLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { joinLabelParts } from '../../../ui/accessibility/joinLabelParts';
import { CardList } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { Footnote, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';

function TotalRow({ substanceKey, name, ingestions }: SubstanceIngestions): ReactNode {
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const total = sumDoses(listRecords(ingestions), journal);
  const { text: totalText, equivalentText } = describeDoseTotal(total, formatter);
  const bandLabel = total.band && DOSE_BAND_LABELS[total.band];
  const details = [formatter.formatCount(ingestions.length, 'dose'), equivalentText, bandLabel];
  return (
    <Column
      accessible
      aria-label={joinLabelParts([`${name} total`, totalText, ...details])}
      gap="xxs"
      style={styles.row}
    >
      <Row canWrap justify="space-between" style={styles.heading}>
        <Row gap="sm" style={styles.name}>
          <SubstanceDot substanceKey={substanceKey} />
          <Text weight="semibold">{name}</Text>
        </Row>
        <Text weight="semibold" isTabular>
          {totalText}
        </Text>
      </Row>
      {ingestions.length > 1 && total.amounts.length > 0 && (
        <Text variant="footnote" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      )}
    </Column>
  );
}

/** Renders nothing unless a substance is repeated, since each total would equal its one dose. */
export function SubstanceTotals({
  ingestions,
}: {
  ingestions: readonly DatedIngestion[];
}): ReactNode {
  const { countryCode } = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const groups = groupBySubstance(ingestions, catalog);
  if (groups.length === ingestions.length) {
    return null;
  }
  const hasStandardDrinks = ingestions.some(({ record }) => hasEthanolAmount(record));
  return (
    <Section title="Totals">
      <CardList>
        {groups.map((group) => (
          <TotalRow key={group.substanceKey} {...group} />
        ))}
      </CardList>
      {hasStandardDrinks && (
        <Footnote>{describeStandardDrink(getDrinkStandard(countryCode))}</Footnote>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  heading: { columnGap: SPACING.md },
  name: { flexShrink: 1 },
});
