import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { listRecentSubstances } from '../../../domain/journal/recentSubstances';
import { truncateText } from '../../../lib/text/transformText';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Chip } from '../../../ui/controls/Chip';
import { ChipScrollView } from '../../../ui/controls/ChipScrollView';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

const MAX_LABEL_LENGTH = 20;

export function RecentSubstances(): ReactNode {
  const openIngestionSheet = useOpenIngestionSheet();
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const nowMs = useStoreState((state) => state.nowMs);
  const substances = listRecentSubstances(journal, nowMs);
  if (substances.length === 0) {
    return null;
  }
  return (
    <Section title="Recent">
      <ChipScrollView>
        {substances.map(({ substanceKey, name, ingestions: [latestIngestion] }) => {
          const timeAgo = formatter.formatTimeAgo(latestIngestion.record.time, nowMs);
          return (
            <Chip
              key={substanceKey}
              label={truncateText(name, MAX_LABEL_LENGTH)}
              accessibilityLabel={`Log ${name}, last logged ${timeAgo}`}
              leading={<SubstanceDot substanceKey={substanceKey} size={8} />}
              trailing={
                <Text variant="footnote" color="secondaryText" style={styles.timeAgo}>
                  {timeAgo}
                </Text>
              }
              onPress={() => openIngestionSheet({ mode: 'log', substanceKey })}
            />
          );
        })}
      </ChipScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  timeAgo: { flexShrink: 0, maxWidth: 120 },
});
