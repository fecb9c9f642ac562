import type { ReactNode } from 'react';
import type { Experience } from '../../../domain/schemas/experience';
import { Card, CardList } from '../../../ui/Card';
import { RowContent } from '../../../ui/lists/ListRow';
import { Footnote, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { RatingStars } from './RatingStars';

/** The rating, the notes and the import source, where the experience has them. */
export function ExperienceReflection({ experience }: { experience: Experience }): ReactNode {
  const { rating, notes, importedFrom } = experience;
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
