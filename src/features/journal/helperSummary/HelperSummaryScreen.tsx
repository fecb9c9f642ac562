import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen/Screen';
import { Text } from '../../../ui/Text';
import { listCurrentSubstances } from './currentSubstances';
import { SubstanceSummary } from './SubstanceSummary';

/** For someone else to read at arm's length, so all text is large and at full contrast. */
export function HelperSummaryScreen(): ReactNode {
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const nowMs = useStoreState((state) => state.nowMs);
  const substances = listCurrentSubstances(journal, nowMs);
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
      <Column gap="xs">
        <Text variant="heading" weight="medium">
          {substances.length === 0
            ? 'Nothing logged was taken in the last 24 hours or is still active.'
            : 'Taken in the last 24 hours, or possibly still active:'}
        </Text>
        {/* Names every substance before any scrolling. */}
        {substances.length > 1 && (
          <Text variant="title">{substances.map(({ name }) => name).join(', ')}</Text>
        )}
      </Column>
      {substances.map((substance) => (
        <SubstanceSummary key={substance.substanceKey} {...substance} />
      ))}
      <Text>
        As of {formatter.formatTime(nowMs)}. Only what was logged on this phone is listed.
      </Text>
    </Screen>
  );
}
