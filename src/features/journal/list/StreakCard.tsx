import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StreakHeading } from '../../../components/streak/StreakHeading';
import { usePickSoberSince } from '../../../components/streak/usePickSoberSince';
import { useStreakText } from '../../../components/streak/useStreakText';
import { describeExclusions, START_PROMPT } from '../../../locale/streakLabels';
import { useStackNavigation } from '../../../navigation/routes';
import { useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { TextButton } from '../../../ui/controls/TextButton';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens';

function StartCard(): ReactNode {
  const navigation = useStackNavigation();
  const pickSoberSince = usePickSoberSince();
  const exclusions = useStoreState(({ journal }) => describeExclusions(journal));
  const hasGoals = useStoreState((state) => state.journal.goals.length > 0);
  return (
    <Card background="accentBackground">
      <Column style={styles.startContent}>
        <Touchable onPress={() => navigation.navigate('Streak')}>
          <Row gap="sm" style={styles.startHeading}>
            <Column isFlexible gap="xxs">
              <Text variant="caption" weight="semibold" color="accent">
                Sober streak
              </Text>
              <Text weight="semibold">{START_PROMPT}</Text>
              {exclusions !== null && (
                <Text variant="caption" color="secondaryText">
                  {exclusions}
                </Text>
              )}
            </Column>
            <Icon icon={ChevronRight} color="secondaryText" size={18} />
          </Row>
        </Touchable>
        <Row canWrap style={styles.buttons}>
          <TextButton label="Set a start date" isSmall onPress={pickSoberSince} />
          {!hasGoals && (
            <TextButton label="Set a goal" isSmall onPress={() => navigation.navigate('Goals')} />
          )}
        </Row>
      </Column>
    </Card>
  );
}

export function StreakCard(): ReactNode {
  const navigation = useStackNavigation();
  const isHidden = useStoreState((state) => state.journal.settings.isStreakHidden);
  const text = useStreakText();
  if (isHidden) {
    return null;
  }
  if (text === null) {
    return <StartCard />;
  }

  return (
    <Touchable
      accessibilityHint="Opens details and settings"
      onPress={() => navigation.navigate('Streak')}
    >
      <Card background="accentBackground">
        <Column style={styles.content}>
          <StreakHeading title="Sober streak" text={text} />
          <Row canWrap justify="space-between" style={styles.footer}>
            {text.footnotes.map((footnote) => (
              <Text key={footnote} variant="caption" color="secondaryText">
                {footnote}
              </Text>
            ))}
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch targets are larger than their text.
  startContent: { marginTop: -SPACING.xxs, marginBottom: -SPACING.md },
  startHeading: { minHeight: MIN_TOUCH_SIZE },
  buttons: { marginHorizontal: -SPACING.md },
  content: { marginVertical: -SPACING.xs },
  footer: { columnGap: SPACING.md },
});
