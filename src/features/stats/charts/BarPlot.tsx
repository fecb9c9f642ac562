import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import type { Coverage } from '../../../domain/statistics/buckets';
import { TYPOGRAPHY } from '../../../ui/theme/tokens';
import { useFontScale } from '../../../ui/useFontScale';
import { Bars, UnknownBands } from './Bars';
import { GridLine, MarkerLines, ReferenceLine, ValueLabel } from './plotLines';
import { layOutBar, type BarStack, type PlotFrame, type ValueAxis } from './timeChartLayout';

const UNSELECTED_OPACITY = 0.45;
export const LIMIT_LABEL = 'Limit';

interface BarColumn {
  stack: BarStack;
  coverage: Coverage;
  limit: number | null;
}

interface BarPlotProps {
  columns: readonly BarColumn[];
  axis: ValueAxis;
  frame: PlotFrame;
  selectedIndex: number | null;
  formatTick: (tick: number) => string;
}

/** A limit spans its column. It is one line for as long as its value stays the same. */
function createLimitPath({ columns, axis, frame: { slotWidth } }: BarPlotProps): string {
  return columns
    .map(({ limit }, index) => {
      if (limit === null) {
        return '';
      }
      const isContinued = columns[index - 1]?.limit === limit;
      const move = isContinued ? '' : `M${index * slotWidth} ${axis.getY(limit) + 1}`;
      return `${move}h${slotWidth}`;
    })
    .join('');
}

export function BarPlot(props: BarPlotProps): ReactNode {
  const { columns, axis, frame, selectedIndex, formatTick } = props;
  const { width, slotWidth, labelWidth } = frame;
  const labelHeight = TYPOGRAPHY.caption.lineHeight * useFontScale();
  const height = axis.getY(0);
  const bars = columns.map(({ stack, coverage }, index) => ({
    ...layOutBar(stack, index, axis, slotWidth),
    coverage,
  }));
  const lastLimit = columns.findLast(({ limit }) => limit !== null)?.limit ?? null;
  const isBesideLimit = (tick: number): boolean =>
    lastLimit !== null && Math.abs(axis.getY(tick) - axis.getY(lastLimit)) < labelHeight;

  return (
    <View>
      {axis.ticks.map((tick) => (
        <GridLine
          key={tick}
          y={axis.getY(tick)}
          label={isBesideLimit(tick) ? '' : formatTick(tick)}
          labelWidth={labelWidth}
        />
      ))}
      {lastLimit !== null && (
        <ValueLabel y={axis.getY(lastLimit)} label={LIMIT_LABEL} isEmphasized />
      )}
      <View>
        <Svg width={width} height={height}>
          <UnknownBands columns={columns} slotWidth={slotWidth} height={height} />
          <G opacity={selectedIndex === null ? 1 : UNSELECTED_OPACITY}>
            <Bars bars={bars.filter((_, index) => index !== selectedIndex)} baselineY={height} />
          </G>
          <Bars bars={bars.filter((_, index) => index === selectedIndex)} baselineY={height} />
          {lastLimit !== null && <ReferenceLine path={createLimitPath(props)} />}
          <MarkerLines xs={frame.markerXs} height={height} />
        </Svg>
      </View>
    </View>
  );
}
