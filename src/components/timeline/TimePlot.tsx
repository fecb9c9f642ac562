import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isInRange, type TimeRange } from '../../domain/time/timeRange';
import type { Formatter } from '../../locale/formatter';
import { useStoreState } from '../../state/StoreContext';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { RADII, SPACING, type ColorName } from '../../ui/theme/tokens';
import { useFontScale } from '../../ui/useFontScale';
import { AxisLabels } from '../charts/AxisLabels';
import { layOutLabels, layOutLineLabel, type LabelBox } from '../charts/labelLayout';
import { fitClockTicks, fitElapsedTicks } from './axisLayout';
import type { Tick } from './axisTicks';
import { PlotContext } from './PlotContext';
import { createTimeScale } from './timeScale';

interface VerticalLineProps {
  x: number;
  width: number;
  color: ColorName;
}

/** Spans the height of its parent. It is a view, so moving it redraws no SVG. */
function VerticalLine({ x, width, color }: VerticalLineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.line, { left: x - width / 2, width, backgroundColor: colors[color] }]} />
  );
}

interface LineLabelProps {
  box: LabelBox;
  color: ColorName;
}

/** The label at the top of the now line or the cursor. */
function LineLabel({ box: { text, left, width }, color }: LineLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.label, { left, width, backgroundColor: colors[color] }]}>
      <Text variant="caption" weight="semibold" color="surface" align="center" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

interface TimePlotProps extends PropsWithChildren {
  range: TimeRange;
  width: number;
  /** Formats in the zone of the time axis. */
  formatter: Formatter;
  /** If set, the time elapsed since this instant is shown above the lanes. */
  originMs?: number;
  /** Its label replaces that of the now line. */
  cursor?: Tick | null;
}

/** Draws the axes and the now line around `children`, which are its lanes. */
export function TimePlot({
  range,
  width,
  formatter,
  originMs,
  cursor = null,
  children,
}: TimePlotProps): ReactNode {
  const nowMs = useStoreState((state) => state.nowMs);
  const fontScale = useFontScale();

  const metrics = useMemo(() => ({ width, fontScale }), [width, fontScale]);
  const clockTicks = useMemo(
    () => fitClockTicks(range, metrics, formatter),
    [range, metrics, formatter],
  );
  const plot = useMemo(
    () => ({
      scale: createTimeScale(range, width),
      width,
      gridPositions: clockTicks.map(({ x }) => x),
    }),
    [range, width, clockTicks],
  );
  const elapsedTicks = originMs === undefined ? [] : fitElapsedTicks(range, metrics, originMs);
  const nowBox = isInRange(nowMs, range)
    ? layOutLineLabel('Now', plot.scale(nowMs), metrics)
    : null;
  const lineLabelBox =
    cursor === null ? nowBox : layOutLineLabel(cursor.label, plot.scale(cursor.timeMs), metrics);

  return (
    <View aria-hidden style={styles.plot}>
      <AxisLabels boxes={layOutLabels(elapsedTicks, metrics, lineLabelBox)} fontScale={fontScale}>
        {lineLabelBox !== null && (
          <LineLabel box={lineLabelBox} color={cursor === null ? 'text' : 'accent'} />
        )}
      </AxisLabels>
      <View style={styles.lanes}>
        <View style={styles.elapsedTicks}>
          {elapsedTicks.map(({ x }) => (
            <VerticalLine key={x} x={x} width={1} color="controlBorder" />
          ))}
        </View>

        <PlotContext value={plot}>{children}</PlotContext>
        {nowBox !== null && <VerticalLine x={plot.scale(nowMs)} width={1.5} color="text" />}
        {cursor !== null && <VerticalLine x={plot.scale(cursor.timeMs)} width={2} color="accent" />}
      </View>
      <AxisLabels boxes={layOutLabels(clockTicks, metrics, null)} fontScale={fontScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  plot: { pointerEvents: 'none' },
  line: { position: 'absolute', top: 0, bottom: 0 },
  lanes: { paddingTop: SPACING.sm },
  elapsedTicks: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
});
