import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import type { Statistics } from '../../../domain/statistics/statistics';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Column } from '../../../ui/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens';
import { LabeledBar } from '../../../components/charts/LabeledBar';
import { ExpandableList } from '../../../ui/lists/ExpandableList';
import { describeSubstances } from '../text/usageSummaries';

export function SubstancesCard({ statistics }: { statistics: Statistics }): ReactNode {
  const { ingestionsBySubstance } = statistics;
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const getSubstanceColor = useSubstanceColors();
  const maxCount = Math.max(...ingestionsBySubstance.map(({ count }) => count));
  return (
    <Card title="Ingestions by substance" description={describeSubstances(statistics, formatter)}>
      <View>
        <ExpandableList
          items={ingestionsBySubstance}
          itemName="substance"
          renderRow={({ substanceKey, name, count }) => (
            <Touchable
              key={substanceKey}
              aria-label={`${name}, ${formatter.formatCount(count, 'ingestion')}`}
              onPress={() => navigation.navigate('SubstanceHistory', { substanceKey })}
              style={styles.row}
            >
              <Column isFlexible>
                <LabeledBar
                  label={name}
                  value={formatter.formatInteger(count)}
                  fraction={count / maxCount}
                  color={getSubstanceColor(substanceKey)}
                />
              </Column>
              <Icon icon={ChevronRight} color="secondaryText" size={18} />
            </Touchable>
          )}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
  },
});
