import type { ReactNode } from 'react';
import { useStoreState } from '../../state/StoreContext';
import { Chip } from '../../ui/controls/Chip';
import { ChipScrollView } from '../../ui/controls/ChipScrollView';
import { LIBRARY_CLASSES, type LibraryClass } from './substanceClasses';

interface ClassFilterProps {
  /** Null selects all classes. */
  value: LibraryClass | null;
  onChange: (className: LibraryClass | null) => void;
}

export function ClassFilter({ value, onChange }: ClassFilterProps): ReactNode {
  const hasCustomSubstances = useStoreState(({ journal }) => journal.customSubstances.length > 0);
  const classNames = LIBRARY_CLASSES.filter((name) => name !== 'Custom' || hasCustomSubstances);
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
