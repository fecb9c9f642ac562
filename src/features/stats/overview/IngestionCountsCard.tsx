import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LabeledBar } from '../../../components/charts/LabeledBar';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import {
  rankByIngestionCount,
  type SubstanceStatistics,
} from '../../../domain/statistics/substanceStatistics';
import { useFormatter } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { ExpandableList } from '../../../ui/lists/ExpandableList';

export function IngestionCountsCard({
  substances,
}: {
  substances: readonly SubstanceStatistics[];
}): ReactNode {
  const formatter = useFormatter();
  const getSubstanceColor = useSubstanceColors();
  const maxCount = Math.max(...substances.map(({ total }) => total.ingestionCount));
  return (
    <Card title="Ingestions by substance">
      <ExpandableList
        items={rankByIngestionCount(substances)}
        itemName="substance"
        renderRow={({ substanceKey, name, total: { ingestionCount } }) => (
          <View
            key={substanceKey}
            accessible
            aria-label={`${name}: ${formatter.formatCount(ingestionCount, 'ingestion')}`}
          >
            <LabeledBar
              label={name}
              value={formatter.formatInteger(ingestionCount)}
              fraction={ingestionCount / maxCount}
              color={getSubstanceColor(substanceKey)}
            />
          </View>
        )}
      />
    </Card>
  );
}
