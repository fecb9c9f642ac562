import { useMemo, type ReactNode } from 'react';
import { useStoreState } from '../../state/StoreContext';
import { Chip } from '../../ui/controls/Chip';
import { ChipScrollView } from '../../ui/controls/ChipScrollView';
import { listClassNames } from './substanceClasses';

interface ClassFilterProps {
  /** Null selects all classes. */
  value: string | null;
  onChange: (className: string | null) => void;
}

export function ClassFilter({ value, onChange }: ClassFilterProps): ReactNode {
  const catalog = useStoreState((state) => state.journal.catalog);
  const classNames = useMemo(() => listClassNames(catalog), [catalog]);
  return (
    <ChipScrollView>
      {[null, ...classNames].map((className) => (
        <Chip
          key={className}
          role="radio"
          label={className ?? 'All'}
          isSelected={className === value}
          onPress={() => onChange(className)}
        />
      ))}
    </ChipScrollView>
  );
}
