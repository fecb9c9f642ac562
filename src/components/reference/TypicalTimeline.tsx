import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getSubstanceKey, type Substance } from '../../domain/substances/substance';
import type { Timeline } from '../../domain/timeline/timeline';
import { useFontScale } from '../../ui/useFontScale';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { AxisLabels } from '../charts/AxisLabels';
import { layOutLabels } from '../charts/labelLayout';
import { fitElapsedTicks } from '../timeline/axisLayout';
import { BarLane } from '../timeline/BarLane';
import { CurveLane } from '../timeline/CurveLane';
import { PlotContext } from '../timeline/PlotContext';
import { createTimeScale } from '../timeline/timeScale';

const CURVE_HEIGHT = 84;

interface TypicalTimelineProps {
  substance: Substance;
  timeline: Timeline;
}

/** One timeline over the time since its dose. The figures beside it are its text equivalent. */
export function TypicalTimeline({ substance, timeline }: TypicalTimelineProps): ReactNode {
  const { startMs, latestEndMs: endMs } = timeline;
  const { width, onLayout } = useLayoutSize();
  const fontScale = useFontScale();

  const ticks = fitElapsedTicks({ startMs, endMs }, { width, fontScale }, startMs);
  const scale = createTimeScale({ startMs, endMs }, width);
  const series = { substanceKey: getSubstanceKey(substance), name: substance.name };
  return (
    <View aria-hidden onLayout={onLayout}>
      <View>
        <PlotContext value={{ scale, width, gridPositions: ticks.map(({ x }) => x) }}>
          {timeline.kind === 'curve' ? (
            <CurveLane series={[{ ...series, timelines: [timeline] }]} height={CURVE_HEIGHT} />
          ) : (
            <BarLane series={{ ...series, timelines: [timeline] }} />
          )}
        </PlotContext>
      </View>
      <AxisLabels boxes={layOutLabels(ticks, { width, fontScale })} fontScale={fontScale} />
    </View>
  );
}
