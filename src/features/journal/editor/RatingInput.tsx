import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RATINGS, type Rating } from '../../../domain/schemas/experience';
import { CardList } from '../../../ui/Card';
import { TextButton } from '../../../ui/controls/TextButton';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Row } from '../../../ui/layout';
import { Pulse } from '../../../ui/motion/Pulse';
import { Section } from '../../../ui/Section';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens';

interface RatingInputProps {
  rating: Rating | null;
  onChange: (rating: Rating | null) => void;
}

export const RatingInput = memo(function RatingInput({
  rating,
  onChange,
}: RatingInputProps): ReactNode {
  return (
    <Section title="Overall rating (optional)">
      <CardList>
        <Row justify="space-between" canWrap style={styles.row}>
          <Row role="radiogroup" aria-label="Overall rating">
            {RATINGS.map((value) => {
              const isFilled = rating !== null && value <= rating;
              return (
                <Touchable
                  key={value}
                  role="radio"
                  aria-label={`${value} of 5`}
                  aria-checked={value === rating}
                  onPress={() => onChange(value)}
                  style={styles.star}
                >
                  <Pulse trigger={isFilled}>
                    <Icon
                      icon={Star}
                      size={26}
                      color={isFilled ? 'accent' : 'controlBorder'}
                      isFilled={isFilled}
                    />
                  </Pulse>
                </Touchable>
              );
            })}
          </Row>
          {rating !== null && (
            <TextButton
              isSmall
              label="Clear"
              accessibilityLabel="Clear rating"
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      </CardList>
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.sm, paddingVertical: SPACING.xs },
  star: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
