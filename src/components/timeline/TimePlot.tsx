import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isInRange, type TimeRange } from '../../domain/timeline/timeRange';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { MAX_FONT_SCALE } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { AxisLabels } from './AxisLabels';
import { fitClockTicks, fitElapsedTicks } from './axisLayout';
import { layOutLabels, layOutNowLabel } from './labelLayout';
import { NowLabel } from './NowLabel';
import { PlotContext } from './PlotContext';
import { createTimeScale } from './timeScale';
import { VerticalLine } from './VerticalLine';

interface TimePlotProps extends PropsWithChildren {
  range: TimeRange;
  width: number;
  /** If set, the time elapsed since this instant is shown above the lanes. */
  originMs?: number;
  cursorMs?: number | null;
}

/** Draws the axes, the grid and the now line around `children`, which are its lanes. */
export function TimePlot({
  range,
  width,
  originMs,
  cursorMs = null,
  children,
}: TimePlotProps): ReactNode {
  const formatter = useFormatter();
  const nowMs = useStoreState((state) => state.nowMs);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const plot = useMemo(() => ({ scale: createTimeScale(range, width), width }), [range, width]);
  const metrics = useMemo(() => ({ width, fontScale }), [width, fontScale]);
  const clockTicks = useMemo(
    () => fitClockTicks(range, metrics, formatter),
    [range, metrics, formatter],
  );
  const elapsedTicks = originMs === undefined ? [] : fitElapsedTicks(range, metrics, originMs);
  const nowBox = isInRange(nowMs, range) ? layOutNowLabel(plot.scale(nowMs), metrics) : null;

  return (
    <View aria-hidden style={styles.plot}>
      <AxisLabels boxes={layOutLabels(elapsedTicks, metrics, nowBox)} fontScale={fontScale}>
        {nowBox !== null && <NowLabel box={nowBox} />}
      </AxisLabels>
      <View style={styles.lanes}>
        <View style={styles.elapsedTicks}>
          {elapsedTicks.map(({ x }) => (
            <VerticalLine key={x} x={x} width={1} color="controlBorder" />
          ))}
        </View>
        <View style={styles.grid}>
          {clockTicks.map(({ x }) => (
            <VerticalLine key={x} x={x} width={1} color="separator" />
          ))}
        </View>
        <PlotContext value={plot}>{children}</PlotContext>
        {nowBox !== null && <VerticalLine x={plot.scale(nowMs)} width={1.5} color="text" />}
        {cursorMs !== null && <VerticalLine x={plot.scale(cursorMs)} width={2} color="accent" />}
      </View>
      <AxisLabels boxes={layOutLabels(clockTicks, metrics, null)} fontScale={fontScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'none' },
  lanes: { paddingTop: SPACING.sm },
  elapsedTicks: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
  grid: { position: 'absolute', top: SPACING.md, left: 0, right: 0, bottom: 0 },
});
