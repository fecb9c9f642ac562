import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { RATINGS, type Rating } from '../../../domain/schemas/experience';
import { Card, CardList } from '../../../ui/Card';
import { Icon } from '../../../ui/graphics/Icon';
import { Row } from '../../../ui/layout';
import { RowContent } from '../../../ui/lists/ListRow';
import { Footnote, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

function RatingStars({ rating }: { rating: Rating }): ReactNode {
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

/** The rating, the notes and the import source, where the experience has them. */
export function ExperienceReflection({ experience }: { experience: DatedExperience }): ReactNode {
  const { rating, notes, importedFrom } = experience.record;
  return (
    <>
      {rating !== null && (
        <CardList>
          <RowContent label="Rating">
            <RatingStars rating={rating} />
          </RowContent>
        </CardList>
      )}
      {notes !== '' && (
        <Section title="Notes">
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      )}
      {importedFrom !== null && <Footnote>Imported from {importedFrom}</Footnote>}
    </>
  );
}
