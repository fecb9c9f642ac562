import { listDoseBands, type DoseBand } from '../../domain/dose/doseBands';
import type { RouteInfo } from '../../domain/schemas/reference';
import type { Formatter } from '../../locale/formatter';

interface DoseSegment {
  band: DoseBand;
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
  return listDoseBands(routeInfo).map(({ band, min }, index, bands) => {
    const suffix = index === bands.length - 1 ? formatScaleEnd(routeInfo, formatter) : '';
    return { band, boundText: formatter.formatNumber(min) + suffix };
  });
}
