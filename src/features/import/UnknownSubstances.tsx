import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../state/StoreContext';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/Section';

const PAGE_SIZE = 24;

export function UnknownSubstances({ names }: { names: readonly string[] }): ReactNode {
  const { formatInteger } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (names.length === 0) {
    return null;
  }
  return (
    <Section title="Not in the reference, added as custom">
      <Row canWrap gap="sm">
        {names.slice(0, visibleCount).map((name) => (
          <Badge key={name} label={name} tone="accent" />
        ))}
      </Row>
      {names.length > visibleCount && (
        <Button
          variant="text"
          label={`Show more (${formatInteger(names.length - visibleCount)})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
