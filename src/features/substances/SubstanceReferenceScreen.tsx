import Pencil from 'lucide-react-native/icons/pencil';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { SubstanceReference } from '../../components/reference/SubstanceReference';
import { isReferenceSubstance } from '../../domain/substances/substance';
import type { StackScreenProps } from '../../navigation/routes';
import { useStoreState } from '../../state/StoreContext';
import { IconButton } from '../../ui/controls/IconButton';
import { Screen } from '../../ui/screen/Screen';
import { ColorPicker } from './ColorPicker';

export function SubstanceReferenceScreen({
  navigation,
  route,
}: StackScreenProps<'SubstanceReference'>): ReactNode {
  const { substanceKey } = route.params;
  const substance = useStoreState((state) => state.journal.catalog.get(substanceKey));
  const ingestions = useStoreState((state) => state.journal.ingestions);
  const lastLoggedRoute = useMemo(
    () => ingestions.find((ingestion) => ingestion.substanceKey === substanceKey)?.record.route,
    [ingestions, substanceKey],
  );
  const customSubstanceId = isReferenceSubstance(substance) ? undefined : substance?.id;

  useLayoutEffect(() => {
    const renderEditButton = (): ReactNode => (
      <IconButton
        icon={Pencil}
        label="Edit substance"
        onPress={() => navigation.navigate('CustomSubstanceEditor', { customSubstanceId })}
      />
    );
    navigation.setOptions({
      headerRight: customSubstanceId === undefined ? undefined : renderEditButton,
    });
  }, [navigation, customSubstanceId]);

  return (
    <Screen>
      <SubstanceReference
        substanceKey={substanceKey}
        initialRoute={lastLoggedRoute}
        onOpenHistory={() => navigation.navigate('SubstanceHistory', { substanceKey })}
        onOpenSubstance={(key) => navigation.push('SubstanceReference', { substanceKey: key })}
      >
        <ColorPicker substanceKey={substanceKey} />
      </SubstanceReference>
    </Screen>
  );
}
