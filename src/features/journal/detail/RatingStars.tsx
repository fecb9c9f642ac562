import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { RATINGS, type Rating } from '../../../domain/schemas/experience';
import { Icon } from '../../../ui/graphics/Icon';
import { Row } from '../../../ui/layout';

export function RatingStars({ rating }: { rating: Rating }): ReactNode {
  return (
    <Row accessible role="img" aria-label={`Rated ${rating} of 5`} gap="xs">
      {RATINGS.map((value) => (
        <Icon
          key={value}
          icon={Star}
          color={value <= rating ? 'accent' : 'controlBorder'}
          isFilled={value <= rating}
        />
      ))}
    </Row>
  );
}
