import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeInteraction } from '../../domain/combinations/interactions';
import type { InteractionListItem } from '../../domain/combinations/listInteractions';
import { IconTile } from '../../ui/graphics/IconTile';
import { RowContent } from '../../ui/lists/ListRow';
import { SEVERITY_STYLES } from '../combinations/severityStyles';

interface InteractionRowProps {
  substanceName: string;
  item: InteractionListItem;
  showsSeverity: boolean;
}

export function InteractionRow({
  substanceName,
  item,
  showsSeverity,
}: InteractionRowProps): ReactNode {
  const { name, interaction } = item;
  const { label, icon, tone } = SEVERITY_STYLES[interaction.severity];
  return (
    <View accessible>
      <RowContent
        leading={<IconTile icon={icon} tone={tone} size={32} />}
        label={name}
        value={showsSeverity ? label : undefined}
        description={describeInteraction(interaction, [substanceName, name])}
      />
    </View>
  );
}
