import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { usePickSoberSince } from '../../../components/actions/usePickSoberSince';
import { Card } from '../../../ui/Card';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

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
