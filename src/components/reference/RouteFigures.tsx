import { useState, type ReactNode } from 'react';
import { listDoseBands } from '../../domain/dose/doseBands';
import { formatUnit } from '../../domain/dose/formatDose';
import { capitalize } from '../../domain/formatting/text';
import type { ReferenceSubstance } from '../../domain/schemas/reference';
import { getSubstanceKey } from '../../domain/substances/substance';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { DoseBandScale } from '../DoseBandScale';
import { useSubstanceColors } from '../useSubstanceColors';
import { DurationCard } from './DurationCard';
import { MessageCard } from './MessageCard';

/** The dose bands and durations of one route at a time. */
export function RouteFigures({ substance }: { substance: ReferenceSubstance }): ReactNode {
  const getSubstanceColor = useSubstanceColors();
  const [routeInfo, setRouteInfo] = useState(substance.routes[0]);
  if (routeInfo === undefined) {
    return (
      <MessageCard
        title="No dose or duration data"
        message="The reference has no figures for this entry, so its ingestions have no timeline."
      />
    );
  }
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Route"
        options={substance.routes.map((value) => ({ value, label: capitalize(value.route) }))}
        value={routeInfo}
        onChange={setRouteInfo}
      />
      {listDoseBands(routeInfo).length === 0 ? (
        <MessageCard title="Dose ranges" message="Not listed for this route." />
      ) : (
        <Card
          title="Dose ranges"
          accessory={
            <Text variant="subhead" color="secondaryText" align="right">
              {formatUnit(routeInfo.doseUnit, substance)}
            </Text>
          }
        >
          <DoseBandScale substance={substance} routeInfo={routeInfo} />
        </Card>
      )}
      <DurationCard routeInfo={routeInfo} color={getSubstanceColor(getSubstanceKey(substance))} />
    </>
  );
}
