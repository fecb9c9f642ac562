import { useMemo, useState, type ReactNode } from 'react';
import type { ImportPlan } from '../../domain/import/importPlan';
import { addMissingPreferences, getPreference } from '../../domain/substances/preferences';
import { getSubstanceKey } from '../../domain/substances/substance';
import { sortByName } from '../../lib/text/sortByName';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { ColorBadge } from '../../ui/Badge';
import { Button } from '../../ui/controls/Button';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme/ThemeContext';

const PAGE_SIZE = 24;

/** Lists the custom substances that `change` creates, in the colors that they will get. */
export function UnknownSubstances({ change }: { change: ImportPlan['change'] }): ReactNode {
  const { formatInteger } = useFormatter();
  const { substanceColors } = useTheme();
  const storedPreferences = useStoreState((state) => state.journal.substancePreferences);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const preferences = useMemo(
    () => addMissingPreferences(change, storedPreferences).savedRecords?.substancePreferences ?? [],
    [change, storedPreferences],
  );
  const substances = sortByName(change.savedRecords.customSubstances);
  return (
    <Section title="Not in the reference, added as custom">
      <Row canWrap gap="sm">
        {substances.slice(0, visibleCount).map((substance) => (
          <ColorBadge
            key={substance.id}
            label={substance.name}
            color={substanceColors[getPreference(preferences, getSubstanceKey(substance)).color]}
          />
        ))}
      </Row>
      {substances.length > visibleCount && (
        <Button
          variant="text"
          label={`Show more (${formatInteger(substances.length - visibleCount)})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
