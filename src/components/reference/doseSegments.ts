import { listDoseBands } from '../../domain/dose/doseBands';
import type { RouteInfo } from '../../domain/schemas/reference';
import type { Formatter } from '../../locale/formatter';

interface DoseSegment {
  label: string;
  /** The lower bound. The last band also shows how it ends: `500+` or `700–1000`. */
  boundText: string;
}

function formatScaleEnd({ heavy, lastBandMax }: RouteInfo, formatter: Formatter): string {
  if (heavy !== null) {
    return '+';
  }
  return lastBandMax === null ? '' : `–${formatter.formatNumber(lastBandMax)}`;
}

export function listDoseSegments(routeInfo: RouteInfo, formatter: Formatter): DoseSegment[] {
  return listDoseBands(routeInfo).map(({ label, min }, index, bands) => {
    const suffix = index === bands.length - 1 ? formatScaleEnd(routeInfo, formatter) : '';
    return { label, boundText: formatter.formatNumber(min) + suffix };
  });
}
