import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PeriodSelector } from '../../components/PeriodSelector';
import type { Period } from '../../domain/statistics/period';
import { Screen } from '../../ui/screen/Screen';
import { SPACING } from '../../ui/theme/tokens';

interface PeriodScreenProps extends PropsWithChildren {
  period: Period;
  onChangePeriod: (period: Period) => void;
}

/** A `Screen` below a period selector that stays in view. */
export function PeriodScreen({ period, onChangePeriod, children }: PeriodScreenProps): ReactNode {
  return (
    <>
      <View style={styles.selector}>
        <PeriodSelector period={period} onChange={onChangePeriod} />
      </View>
      <Screen>{children}</Screen>
    </>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
