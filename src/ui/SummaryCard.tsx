import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from './Card';
import { IconTile } from './graphics/IconTile';
import { Column, Row } from './layout';
import { Text } from './Text';
import type { Tone } from './theme/tones';
import { useHasLargeText } from './useFontScale';

interface SummaryCardProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle: string;
}

/** A card that opens with an icon, a title and a subtitle. `children` are shown below the title row. */
export function SummaryCard({
  icon,
  tone,
  title,
  subtitle,
  children,
}: SummaryCardProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <Row gap="md">
        {!hasLargeText && <IconTile icon={icon} tone={tone} size={46} />}
        <Column isFlexible gap="xxs">
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {subtitle}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
