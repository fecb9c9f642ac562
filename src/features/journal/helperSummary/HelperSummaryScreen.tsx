import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoticeBanners } from '../../../components/combinations/NoticeBanners';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card, CardList } from '../../../ui/Card';
import { Icon } from '../../../ui/graphics/Icon';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen/Screen';
import { Footnote, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { createHelperSummary, type HelperItem } from './helperSummary';
import { SubstanceSummary } from './SubstanceSummary';

interface SummarySectionProps {
  title: string;
  items: readonly HelperItem[];
}

function SummarySection({ title, items }: SummarySectionProps): ReactNode {
  return (
    items.length > 0 && (
      <Section title={title}>
        <CardList>
          {items.map((item) => (
            <SubstanceSummary key={item.substanceKey} item={item} size="compact" />
          ))}
        </CardList>
      </Section>
    )
  );
}

/** For someone else to read, so the tab bar with the rest of the journal is hidden. */
export function HelperSummaryScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const nowMs = useStoreState((state) => state.nowMs);
  const { notices, current, regular, earlier } = createHelperSummary(journal, nowMs);
  const hasCurrentDose = [...current, ...regular].some(({ isCurrent }) => isCurrent);
  return (
    <Screen>
      <Card background="text">
        <Row gap="md">
          <Icon icon={Phone} color="surface" size={24} />
          <Text variant="heading" color="surface" isFlexible>
            In an emergency, call the local emergency number.
          </Text>
        </Row>
      </Card>
      <NoticeBanners notices={notices} size="large" />
      {!hasCurrentDose && (
        <Card>
          <Text variant="heading">Nothing is logged for the last 24 hours.</Text>
        </Card>
      )}
      {current.length > 0 && (
        <CardList>
          {current.map((item) => (
            <SubstanceSummary key={item.substanceKey} item={item} size="large" />
          ))}
        </CardList>
      )}
      <SummarySection title="Regular medication" items={regular} />
      <SummarySection title="Taken earlier" items={earlier} />
      <Footnote>
        As of {formatter.formatTime(nowMs)}. Doses and totals cover the last 24 hours and what may
        still be active. Only what was logged on this phone is listed. The notices are incomplete
        and not medically reviewed.
      </Footnote>
      <View style={{ height: insets.bottom }} />
    </Screen>
  );
}
