import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../../navigation/routes';
import { useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { ListRow } from '../../../ui/lists/ListRow';
import { hasHelperSummary } from './helperSummary';

/** Journal's entry to the helper summary. Renders nothing while that has nothing to list. */
export function HelperSummaryRow(): ReactNode {
  const navigation = useStackNavigation();
  const isVisible = useStoreState(({ journal, nowMs }) => hasHelperSummary(journal, nowMs));
  return (
    isVisible && (
      <CardList>
        <ListRow
          icon={HeartHandshake}
          label="Show to a helper"
          onPress={() => navigation.navigate('HelperSummary')}
        />
      </CardList>
    )
  );
}
