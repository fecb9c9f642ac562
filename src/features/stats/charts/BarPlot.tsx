import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import type { Coverage } from '../../../domain/statistics/buckets';
import { TYPOGRAPHY } from '../../../ui/theme/tokens';
import { useFontScale } from '../../../ui/useFontScale';
import { Bars, UnknownBands } from './Bars';
import { GridLines, MarkerLines, ReferenceLine, ValueLabel } from './plotLines';
import { layOutBar, type BarStack, type PlotFrame, type ValueAxis } from './timeChartLayout';

const UNSELECTED_OPACITY = 0.45;
export const LIMIT_LABEL = 'Limit';

interface BarColumn {
  stack: BarStack;
  coverage: Coverage;
  limit?: number;
}

interface BarPlotProps {
  columns: readonly BarColumn[];
  axis: ValueAxis;
  frame: PlotFrame;
  /** -1 if no bar is selected. */
  selectedIndex: number;
  formatTick: (tick: number) => string;
}

/** A limit spans its column. It is one line for as long as its value stays the same. */
function createLimitPath({ columns, axis, frame: { slotWidth } }: BarPlotProps): string {
  return columns
    .map(({ limit }, index) => {
      if (limit === undefined) {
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
  const lastLimit = columns.findLast(({ limit }) => limit !== undefined)?.limit;
  const isBesideLimit = (tick: number): boolean =>
    lastLimit !== undefined && Math.abs(axis.getY(tick) - axis.getY(lastLimit)) < labelHeight;

  return (
    <View>
      <GridLines
        axis={axis}
        labelWidth={labelWidth}
        formatTick={(tick) => (isBesideLimit(tick) ? '' : formatTick(tick))}
      />
      {lastLimit !== undefined && (
        <ValueLabel y={axis.getY(lastLimit)} label={LIMIT_LABEL} isEmphasized />
      )}
      <View>
        <Svg width={width} height={height}>
          <UnknownBands columns={columns} slotWidth={slotWidth} height={height} />
          <G opacity={selectedIndex === -1 ? 1 : UNSELECTED_OPACITY}>
            <Bars bars={bars.filter((_, index) => index !== selectedIndex)} baselineY={height} />
          </G>
          <Bars bars={bars.filter((_, index) => index === selectedIndex)} baselineY={height} />
          {lastLimit !== undefined && <ReferenceLine path={createLimitPath(props)} />}
          <MarkerLines frame={frame} height={height} />
        </Svg>
      </View>
    </View>
  );
}
