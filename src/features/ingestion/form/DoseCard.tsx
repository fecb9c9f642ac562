import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { DoseBandScale } from '../../../components/reference/DoseBandScale';
import { isMeasuredInEthanol } from '../../../domain/dose/ethanol';
import { findRouteInfo } from '../../../domain/substances/substance';
import { Card } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { Text } from '../../../ui/Text';
import { useCustomUnitSheet } from '../units/useCustomUnitSheet';
import { DoseField, type DoseFieldProps } from './DoseField';
import { DoseHistory } from './DoseHistory';

export function DoseCard({ formState, onChangeUnit }: DoseFieldProps): ReactNode {
  const { addCustomUnit } = useCustomUnitSheet(formState);
  const { substance, customUnits } = formState.log;
  const { route } = formState.values;
  const routeInfo = route === null ? undefined : findRouteInfo(substance, route);
  return (
    <Card>
      <DoseField formState={formState} onChangeUnit={onChangeUnit} />
      {route === null && (
        <Text variant="caption" color="secondaryText">
          Reference ranges and the timeline depend on the route.
        </Text>
      )}
      {substance !== undefined && routeInfo !== undefined && (
        <DoseBandScale substance={substance} routeInfo={routeInfo} amount={formState.preview} />
      )}
      {isMeasuredInEthanol(substance) && customUnits.length === 0 && (
        <Button
          variant="secondary"
          icon={Calculator}
          label="Calculate from a drink"
          onPress={addCustomUnit}
        />
      )}
      <DoseHistory formState={formState} />
    </Card>
  );
}
