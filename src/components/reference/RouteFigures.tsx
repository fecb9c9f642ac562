import { useState, type ReactNode } from 'react';
import type { ReferenceSubstance } from '../../domain/schemas/reference';
import type { Route } from '../../domain/schemas/route';
import {
  findRouteInfo,
  getSubstanceKey,
  listReferenceRoutes,
} from '../../domain/substances/substance';
import { formatBandUnit } from '../../locale/unitLabels';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useSubstanceColors } from '../substance/useSubstanceColors';
import { DoseBandScale } from './DoseBandScale';
import { DurationCard } from './DurationCard';
import { describeSource } from './figureNotes';
import { RouteSelector } from './RouteSelector';

interface RouteFiguresProps {
  substance: ReferenceSubstance;
  initialRoute?: Route;
}

/** The dose bands and durations of one route at a time. */
export function RouteFigures({ substance, initialRoute }: RouteFiguresProps): ReactNode {
  const getSubstanceColor = useSubstanceColors();
  const routes = listReferenceRoutes(substance).filter((route) => findRouteInfo(substance, route));
  const [selectedRoute, setSelectedRoute] = useState(
    routes.find((route) => route === initialRoute) ?? routes[0],
  );
  const routeInfo = selectedRoute && findRouteInfo(substance, selectedRoute);
  if (routeInfo === undefined) {
    return (
      <Card
        title="No dose or duration data"
        description="The reference has no figures for this entry."
      />
    );
  }
  return (
    <>
      <RouteSelector routes={routes} value={routeInfo.route} onChange={setSelectedRoute} />
      {routeInfo.doseSource === null ? (
        <Card title="Dose ranges" description="Not listed for this route." />
      ) : (
        <Card
          title="Dose ranges"
          accessory={
            <Text variant="subhead" color="secondaryText" align="right">
              {formatBandUnit(routeInfo, substance)}
            </Text>
          }
        >
          <DoseBandScale substance={substance} routeInfo={routeInfo} />
          <Text variant="caption" color="secondaryText">
            {describeSource(routeInfo.doseSource)}
          </Text>
        </Card>
      )}
      <DurationCard routeInfo={routeInfo} color={getSubstanceColor(getSubstanceKey(substance))} />
    </>
  );
}
