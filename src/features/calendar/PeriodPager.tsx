import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useAnnouncement } from '../../ui/accessibility/useAnnouncement';
import { IconButton } from '../../ui/controls/IconButton';
import { TextButton } from '../../ui/controls/TextButton';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/graphics/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import { usePageSwipe, type PageStep } from './usePageSwipe';

export type PeriodUnit = 'month' | 'year';

interface PeriodPagerProps extends PropsWithChildren {
  title: string;
  unit: PeriodUnit;
  onStep: (step: PageStep) => void;
  onSelectToday: () => void;
  /** Makes the title a button that opens a list of periods. */
  onPressTitle?: () => void;
}

/** One month or year at the top of a `Card`. Its arrows or a horizontal swipe change the period. */
export function PeriodPager({
  title,
  unit,
  onStep,
  onSelectToday,
  onPressTitle,
  children,
}: PeriodPagerProps): ReactNode {
  const { gesture, pageStyle, changePage } = usePageSwipe(onStep);
  useAnnouncement(title);
  return (
    <View style={styles.pager}>
      <Row canWrap justify="space-between" style={styles.header}>
        {onPressTitle === undefined ? (
          <Text role="heading" variant="heading">
            {title}
          </Text>
        ) : (
          <Touchable
            aria-label={`${title}, choose a ${unit}`}
            onPress={onPressTitle}
            style={styles.titleButton}
          >
            <Text variant="heading">{title}</Text>
            <Icon icon={ChevronDown} size={18} />
          </Touchable>
        )}
        <Row style={styles.buttons}>
          <TextButton label="Today" isSmall onPress={onSelectToday} />
          <IconButton
            icon={ChevronLeft}
            label={`Previous ${unit}`}
            isRepeatable
            onPress={() => changePage(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label={`Next ${unit}`}
            isRepeatable
            onPress={() => changePage(1)}
          />
        </Row>
      </Row>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.page, pageStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the card's padding, so that a sliding page is clipped at the card's edge.
  pager: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.sm, overflow: 'hidden' },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xxs },
  titleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  buttons: { marginLeft: 'auto' },
  page: { paddingHorizontal: SPACING.sm },
});
