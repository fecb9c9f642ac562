import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { DoseBandScale } from '../../../components/reference/DoseBandScale';
import { getDoseBand, listDoseBands } from '../../../domain/dose/doseBands';
import { getBandBasis } from '../../../domain/dose/doseBasis';
import { isMeasuredInEthanol } from '../../../domain/dose/ethanol';
import { findRouteInfo } from '../../../domain/substances/substance';
import { formatBandUnit } from '../../../locale/unitLabels';
import { useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { getMaterialName } from '../units/unitGroups';
import { useCustomUnitSheet } from '../units/useCustomUnitSheet';
import { DoseField, type DoseFieldProps } from './DoseField';
import { DoseHistory } from './DoseHistory';

function DoseRanges({
  formState: { values, log, preview },
}: Pick<DoseFieldProps, 'formState'>): ReactNode {
  const { substance } = log;
  const band = useStoreState(({ journal }) => getDoseBand(preview, journal));
  const routeInfo = values.route && findRouteInfo(substance, values.route);
  if (!substance || !routeInfo || listDoseBands(routeInfo).length === 0) {
    return null;
  }
  const measuresMaterial = preview.doseBasis !== getBandBasis(substance);
  return (
    <Column gap="sm">
      <DoseBandScale substance={substance} routeInfo={routeInfo} markedBand={band} />
      <Text variant="caption" color="secondaryText">
        Reference ranges in {formatBandUnit(routeInfo, substance)}, for information only.
        {measuresMaterial &&
          ` They don’t apply to an amount of ${preview.doseBasis ?? getMaterialName(substance)}.`}
      </Text>
    </Column>
  );
}

export function DoseCard({ formState, onChangeUnit }: DoseFieldProps): ReactNode {
  const { addCustomUnit } = useCustomUnitSheet(formState);
  const { substance, customUnits } = formState.log;
  const { route } = formState.values;
  return (
    <Card>
      <DoseField formState={formState} onChangeUnit={onChangeUnit} />
      {route === null && (
        <Text variant="caption" color="secondaryText">
          Reference ranges and the timeline depend on the route.
        </Text>
      )}
      <DoseRanges formState={formState} />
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
