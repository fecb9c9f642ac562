import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import type { MatchDetails } from '../../../domain/substances/search';
import { Card } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { IconTile } from '../../../ui/graphics/IconTile';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

const LABEL = 'Not in reference — add as custom';

interface AddAsCustomProps {
  query: string;
  /** Absent if the search has no result. */
  bestMatch: MatchDetails | undefined;
  onPress: () => void;
}

/** The no-result state is compact, so that its button stays above the open keyboard. */
export function AddAsCustom({ query, bestMatch, onPress }: AddAsCustomProps): ReactNode {
  if (bestMatch !== undefined) {
    const label = bestMatch.isSuggestion ? LABEL : `Add “${query}” as custom`;
    return <Button variant="text" label={label} onPress={onPress} />;
  }
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Search} tone="neutral" />
        <Column isFlexible>
          <Text role="heading" weight="semibold">
            No match
          </Text>
          <Text variant="footnote" color="secondaryText">
            Check the spelling, or add it yourself.
          </Text>
        </Column>
      </Row>
      <Button variant="secondary" label={LABEL} onPress={onPress} />
    </Card>
  );
}
