import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { sumDoses } from '../../../domain/dose/doseTotal';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import {
  groupBySubstance,
  type SubstanceIngestions,
} from '../../../domain/journal/groupBySubstance';
import { formatDoseTotal } from '../../../locale/doseLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { joinLabelParts } from '../../../ui/accessibility/joinLabelParts';
import { CardList } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';

function TotalRow({ substanceKey, name, ingestions }: SubstanceIngestions): ReactNode {
  const formatter = useFormatter();
  const substance = useStoreState(({ journal }) => journal.catalog.get(substanceKey));
  const total = sumDoses(
    ingestions.map(({ record }) => record),
    substance,
  );
  const totalText = formatDoseTotal(total, substance, formatter);
  const countText = formatter.formatCount(ingestions.length, 'ingestion');
  const labelParts = [`${name} total`, totalText, total.bandLabel, countText];
  return (
    <Column accessible aria-label={joinLabelParts(labelParts)} gap="xxs" style={styles.row}>
      <Row gap="sm">
        <SubstanceDot substanceKey={substanceKey} />
        <Text weight="semibold" isFlexible>
          {name}
        </Text>
        <Text weight="semibold" align="right" isTabular style={styles.total}>
          {totalText}
        </Text>
      </Row>
      <Row gap="sm" justify="space-between">
        <Text variant="footnote" color="secondaryText">
          {countText}
        </Text>
        <Text variant="footnote" color="secondaryText" align="right">
          {total.bandLabel}
        </Text>
      </Row>
    </Column>
  );
}

/** Lists only repeated substances, because any other total would equal its one dose. */
export function SubstanceTotals({ experience }: { experience: DatedExperience }): ReactNode {
  const catalog = useStoreState((state) => state.journal.catalog);
  const groups = groupBySubstance(experience.ingestions, catalog).filter(
    ({ ingestions }) => ingestions.length > 1,
  );
  if (groups.length === 0) {
    return null;
  }
  return (
    <Section title="Totals">
      <CardList>
        {groups.map((group) => (
          <TotalRow key={group.substanceKey} {...group} />
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  total: { maxWidth: '60%' },
});
