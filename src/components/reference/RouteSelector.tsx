import type { ReactNode } from 'react';
import { capitalize } from '../../domain/formatting/text';
import type { RouteInfo } from '../../domain/schemas/reference';
import { Chip } from '../../ui/Chip';
import { ChipScrollView } from '../../ui/ChipScrollView';
import { SegmentedControl } from '../../ui/SegmentedControl';

/** More route names do not fit in one line of a narrow phone. */
const MAX_SEGMENT_COUNT = 3;

interface RouteSelectorProps {
  routes: readonly RouteInfo[];
  value: RouteInfo;
  onChange: (routeInfo: RouteInfo) => void;
}

export function RouteSelector({ routes, value, onChange }: RouteSelectorProps): ReactNode {
  const options = routes.map((routeInfo) => ({
    value: routeInfo,
    label: capitalize(routeInfo.route),
  }));
  if (options.length > 1 && options.length <= MAX_SEGMENT_COUNT) {
    return (
      <SegmentedControl
        accessibilityLabel="Route"
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    <ChipScrollView>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipScrollView>
  );
}
