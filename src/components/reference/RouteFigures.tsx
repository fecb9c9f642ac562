import { useState, type ReactNode } from 'react';
import type { ReferenceSubstance, RouteInfo } from '../../domain/schemas/reference';
import type { Route } from '../../domain/schemas/route';
import { findRouteInfo, listReferenceRoutes } from '../../domain/substances/substance';
import { createRouteTimeline } from '../../domain/timeline/timeline';
import { capitalizeText } from '../../lib/text/transformText';
import { formatBandUnit } from '../../locale/unitLabels';
import { Card } from '../../ui/Card';
import { RadioChips } from '../../ui/controls/RadioChips';
import { Text } from '../../ui/Text';
import { DoseBandScale } from './DoseBandScale';
import { DurationCard, OwnDurationCard } from './DurationCard';
import { describeSource } from './figureNotes';

interface DoseRangesCardProps {
  substance: ReferenceSubstance;
  routeInfo: RouteInfo | undefined;
}

function DoseRangesCard({ substance, routeInfo }: DoseRangesCardProps): ReactNode {
  return (
    <Card
      title="Dose ranges"
      accessory={
        <Text variant="subhead" color="secondaryText" align="right">
          {routeInfo?.doseSource ? formatBandUnit(routeInfo, substance) : 'Not listed'}
        </Text>
      }
    >
      {routeInfo?.doseSource && (
        <>
          <DoseBandScale substance={substance} routeInfo={routeInfo} />
          <Text variant="caption" color="secondaryText">
            {describeSource(routeInfo.doseSource)}
          </Text>
        </>
      )}
    </Card>
  );
}

interface RouteFiguresProps {
  substance: ReferenceSubstance;
  /** It is offered even if the reference does not list it. */
  initialRoute: Route;
}

/** The durations and dose bands of one route at a time. */
export function RouteFigures({ substance, initialRoute }: RouteFiguresProps): ReactNode {
  const [route, setRoute] = useState(initialRoute);
  const routes = [...new Set([...listReferenceRoutes(substance), initialRoute])];
  const routeInfo = findRouteInfo(substance, route);
  const hasTimeline = routeInfo !== undefined && createRouteTimeline(0, routeInfo) !== null;
  return (
    <>
      {routes.length > 1 && (
        <RadioChips
          accessibilityLabel="Route"
          options={routes.map((value) => ({ value, label: capitalizeText(value) }))}
          value={route}
          onChange={setRoute}
        />
      )}
      {routeInfo !== undefined && <DurationCard substance={substance} routeInfo={routeInfo} />}
      {!hasTimeline && (
        <OwnDurationCard substance={substance} emptyTitle="No total duration for this route" />
      )}
      <DoseRangesCard substance={substance} routeInfo={routeInfo} />
    </>
  );
}
