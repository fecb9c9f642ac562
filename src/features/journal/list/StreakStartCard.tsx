import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { usePickSoberSince } from '../../../components/usePickSoberSince';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

export function StreakStartCard(): ReactNode {
  const pickSoberSince = usePickSoberSince();
  return (
    <Touchable onPress={pickSoberSince}>
      <Card background="accentBackground">
        <Row gap="md">
          <Icon icon={Sprout} size={28} />
          <Column isFlexible gap="xxs">
            <Text variant="caption" weight="semibold" color="accent">
              Sober streak
            </Text>
            <Text weight="semibold">Log an experience to start tracking</Text>
            <Text variant="footnote" color="accent">
              Already sober? Set a start date
            </Text>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
