import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';

const PAGE_SIZE = 20;

interface PagedItemsProps<Item> {
  items: readonly Item[];
  /** Receives the first of `items`, so their indexes are the same. */
  children: (visibleItems: readonly Item[]) => ReactNode;
}

/** Shows a list that can have thousands of items, one page more with each tap. */
export function PagedItems<Item>({ items, children }: PagedItemsProps<Item>): ReactNode {
  const { formatInteger } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={`Show more (${formatInteger(items.length - visibleCount)})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
