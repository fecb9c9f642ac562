import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Path } from 'react-native-svg';
import { Row } from '../../../ui/layout';
import { MAX_FONT_SCALE, Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { TYPOGRAPHY } from '../../../ui/theme/tokens';
import type { PlotFrame, ValueAxis } from './timeChartLayout';

const LABEL_HEIGHT = TYPOGRAPHY.caption.lineHeight * MAX_FONT_SCALE;

interface ValueLabelProps {
  y: number;
  label: string;
  isEmphasized?: boolean;
}

/** Text at the end of a plot, centered on `y`. */
export function ValueLabel({ y, label, isEmphasized = false }: ValueLabelProps): ReactNode {
  return (
    <Row style={[styles.label, { top: y - LABEL_HEIGHT / 2 }]}>
      <Text variant="caption" color={isEmphasized ? 'text' : 'secondaryText'} isTabular>
        {label}
      </Text>
    </Row>
  );
}

interface GridLinesProps {
  axis: ValueAxis;
  labelWidth: number;
  formatTick?: (tick: number) => string;
}

/** A horizontal line across a plot for each tick, with its value at the end. */
export function GridLines({ axis, labelWidth, formatTick = String }: GridLinesProps): ReactNode {
  const lineStyle = { right: labelWidth, backgroundColor: useTheme().colors.separator };
  return axis.ticks.map((tick) => (
    <Fragment key={tick}>
      <View style={[styles.line, lineStyle, { top: axis.getY(tick) - 0.5 }]} />
      <ValueLabel y={axis.getY(tick)} label={formatTick(tick)} />
    </Fragment>
  ));
}

/** A value against which a plot is read, for the inside of an `Svg`. */
export function ReferenceLine({ path }: { path: string }): ReactNode {
  const { colors } = useTheme();
  return <Path d={path} fill="none" stroke={colors.text} strokeWidth={1.2} strokeDasharray="4 3" />;
}

/** Vertical lines at the dates of events, for the inside of an `Svg`. */
export function MarkerLines({ frame, height }: { frame: PlotFrame; height: number }): ReactNode {
  const { colors } = useTheme();
  return frame.markers.map(({ x }, index) => (
    <Line key={index} x1={x} x2={x} y2={height} stroke={colors.secondaryText} />
  ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute', right: 0, height: LABEL_HEIGHT },
  line: { position: 'absolute', left: 0, height: 1 },
});
