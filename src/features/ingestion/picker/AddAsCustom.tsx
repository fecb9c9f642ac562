import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import type { MatchDetails } from '../../../domain/substances/search';
import { Button } from '../../../ui/controls/Button';
import { SummaryCard } from '../../../ui/SummaryCard';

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
    <SummaryCard
      icon={Search}
      tone="neutral"
      title="No match"
      subtitle="Check the spelling, or add it yourself."
    >
      <Button variant="secondary" label={LABEL} onPress={onPress} />
    </SummaryCard>
  );
}
