import Blend from 'lucide-react-native/icons/blend';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../../navigation/routes';
import { CardList } from '../../../ui/Card';
import { IconTile } from '../../../ui/graphics/IconTile';
import { ListRow } from '../../../ui/lists/ListRow';

export function CombinationCheckRow(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon={Blend} size={32} />}
        label="Check a combination"
        onPress={() => navigation.navigate('CombinationCheck')}
      />
    </CardList>
  );
}
