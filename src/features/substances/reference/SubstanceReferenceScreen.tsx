import { CommonActions } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { SubstanceReference } from '../../../components/reference/SubstanceReference';
import { isReferenceSubstance, getSubstanceKey } from '../../../domain/substances/substance';
import type { SubstanceMerge } from '../../../domain/substances/substanceUsage';
import type { StackScreenProps } from '../../../navigation/routes';
import { useStoreState } from '../../../state/StoreContext';
import { IconButton } from '../../../ui/controls/IconButton';
import { TextButton } from '../../../ui/controls/TextButton';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen/Screen';
import { isSubstanceRoute } from '../substanceRoutes';
import { OwnSettings } from './OwnSettings';

export function SubstanceReferenceScreen({
  navigation,
  route,
}: StackScreenProps<'SubstanceReference'>): ReactNode {
  const { substanceKey } = route.params;
  const substance = useStoreState((state) => state.journal.catalog.get(substanceKey));
  const ingestions = useStoreState((state) => state.journal.ingestions);
  const lastIngestion = useMemo(
    () => ingestions.find((ingestion) => ingestion.substanceKey === substanceKey)?.record,
    [ingestions, substanceKey],
  );
  const isLogged = lastIngestion !== undefined;
  const customSubstanceId = isReferenceSubstance(substance) ? undefined : substance?.id;

  useLayoutEffect(() => {
    const renderActions = (): ReactNode => (
      <Row>
        {isLogged && (
          <TextButton
            label="Your history"
            onPress={() => navigation.navigate('SubstanceHistory', { substanceKey })}
          />
        )}
        {customSubstanceId !== undefined && (
          <IconButton
            icon={Pencil}
            label="Edit substance"
            onPress={() => navigation.navigate('CustomSubstanceEditor', { customSubstanceId })}
          />
        )}
      </Row>
    );
    const hasActions = isLogged || customSubstanceId !== undefined;
    navigation.setOptions({ headerRight: hasActions ? renderActions : undefined });
  }, [navigation, substanceKey, isLogged, customSubstanceId]);

  /** Every screen of the source in this stack becomes one of the target. */
  function showMergeTarget({ source, target }: SubstanceMerge): void {
    const action = CommonActions.setParams({ substanceKey: getSubstanceKey(target) });
    navigation
      .getState()
      .routes.filter((stackRoute) => isSubstanceRoute(stackRoute, getSubstanceKey(source)))
      .forEach(({ key }) => navigation.dispatch({ ...action, source: key }));
  }

  return (
    <Screen>
      <SubstanceReference
        substanceKey={substanceKey}
        initialRoute={lastIngestion?.route}
        onOpenSubstance={(key) => navigation.push('SubstanceReference', { substanceKey: key })}
      >
        {substance !== undefined && (
          <OwnSettings
            substance={substance}
            lastIngestion={lastIngestion}
            onMerged={showMergeTarget}
          />
        )}
      </SubstanceReference>
    </Screen>
  );
}
