import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { isLongExperience, type DatedExperience } from '../../domain/journal/datedRecords';
import { useStoreState } from '../../state/StoreContext';
import { useSubstanceColors } from '../substance/useSubstanceColors';
import { createChartModel } from './chartModel';
import { createBarPath, createCurvePath } from './paths';
import { createTimeScale } from './timeScale';

const WIDTH = 72;
const HEIGHT = 34;
const LEVELS = { baselineY: HEIGHT - 2, peakY: 2 };

/** More ingestions than this leave no legible shape at this size. */
const MAX_INGESTION_COUNT = 24;

/** The outline of an experience for a list row: one path a substance, and nothing to measure. */
export function MiniTimeline({ experience }: { experience: DatedExperience }): ReactNode {
  const catalog = useStoreState((state) => state.journal.catalog);
  const getSubstanceColor = useSubstanceColors();
  if (experience.ingestions.length > MAX_INGESTION_COUNT || isLongExperience(experience)) {
    return null;
  }
  const { series, originMs } = createChartModel(experience, [], catalog);
  if (series.length === 0) {
    return null;
  }
  const endTimesMs = series.flatMap(({ timelines }) =>
    timelines.map(({ typicalEndMs }) => typicalEndMs),
  );
  const scale = createTimeScale({ startMs: originMs, endMs: Math.max(...endTimesMs) }, WIDTH);
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      {series.map(({ substanceKey, timelines }, index) => {
        const color = getSubstanceColor(substanceKey);
        const paths = timelines.map((timeline) =>
          timeline.kind === 'curve'
            ? createCurvePath(timeline, scale, LEVELS)
            : createBarPath(timeline, scale, (HEIGHT * (index + 1)) / (series.length + 1)),
        );
        return (
          <Path
            key={substanceKey}
            d={paths.join('')}
            fill={color}
            fillOpacity={0.13}
            stroke={color}
            strokeWidth={timelines.some(({ kind }) => kind === 'curve') ? 1.4 : 3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}
