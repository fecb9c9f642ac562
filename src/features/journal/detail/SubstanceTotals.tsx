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
  const countText = formatter.formatCount(ingestions.length, 'ingestion');
  const labelParts = [`${name} total`, totalText, equivalentText, bandLabel, countText];
  return (
    <Column accessible aria-label={joinLabelParts(labelParts)} gap="xxs" style={styles.row}>
      <Row canWrap style={styles.heading}>
        <Row gap="sm" style={styles.name}>
          <SubstanceDot substanceKey={substanceKey} />
          <Text weight="semibold">{name}</Text>
        </Row>
        <Text weight="semibold" align="right" isTabular style={styles.total}>
          {totalText}
        </Text>
      </Row>
      <Row gap="sm" justify="space-between">
        <Text variant="footnote" color="secondaryText">
          {equivalentText === null ? countText : `${countText} · ${equivalentText}`}
        </Text>
        <Text variant="footnote" color="secondaryText" align="right">
          {bandLabel}
        </Text>
      </Row>
    </Column>
  );
}

/** Lists only repeated substances, because any other total would equal its one dose. */
export function SubstanceTotals({
  ingestions,
}: {
  ingestions: readonly DatedIngestion[];
}): ReactNode {
  const { countryCode } = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const groups = groupBySubstance(ingestions, catalog).filter(
    (group) => group.ingestions.length > 1,
  );
  if (groups.length === 0) {
    return null;
  }
  const hasStandardDrinks = groups.some((group) =>
    group.ingestions.some(({ record }) => hasEthanolAmount(record)),
  );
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
  total: { flexGrow: 1 },
});
