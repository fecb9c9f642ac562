import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Path } from 'react-native-svg';
import { Row } from '../../../ui/layout';
import { MAX_FONT_SCALE, Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { TYPOGRAPHY } from '../../../ui/theme/tokens';

const LABEL_HEIGHT = TYPOGRAPHY.caption.lineHeight * MAX_FONT_SCALE;

interface ValueLabelProps {
  y: number;
  label: string;
}

/** Text at the end of a plot, centered on `y`. */
export function ValueLabel({
  y,
  label,
  isEmphasized = false,
}: ValueLabelProps & { isEmphasized?: boolean }): ReactNode {
  return (
    <Row style={[styles.label, { top: y - LABEL_HEIGHT / 2 }]}>
      <Text variant="caption" color={isEmphasized ? 'text' : 'secondaryText'} isTabular>
        {label}
      </Text>
    </Row>
  );
}

/** A horizontal line across a plot, with its value at the end. */
export function GridLine({
  y,
  label,
  labelWidth,
}: ValueLabelProps & { labelWidth: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <View
        style={[
          styles.line,
          { top: y - 0.5, right: labelWidth, backgroundColor: colors.separator },
        ]}
      />
      <ValueLabel y={y} label={label} />
    </>
  );
}

/** A value against which a plot is read, for the inside of an `Svg`. */
export function ReferenceLine({ path }: { path: string }): ReactNode {
  const { colors } = useTheme();
  return <Path d={path} fill="none" stroke={colors.text} strokeWidth={1.2} strokeDasharray="4 3" />;
}

/** Vertical lines at the dates of events, for the inside of an `Svg`. */
export function MarkerLines({ xs, height }: { xs: readonly number[]; height: number }): ReactNode {
  const { colors } = useTheme();
  return xs.map((x, index) => (
    <Line key={index} x1={x} x2={x} y2={height} stroke={colors.secondaryText} />
  ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute', right: 0, height: LABEL_HEIGHT },
  line: { position: 'absolute', left: 0, height: 1 },
});
