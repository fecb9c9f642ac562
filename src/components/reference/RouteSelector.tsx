import type { ReactNode } from 'react';
import type { Route } from '../../domain/schemas/route';
import { capitalizeText } from '../../lib/text/transformText';
import { Chip } from '../../ui/controls/Chip';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Row } from '../../ui/layout';

/** More route names do not fit in one line of a narrow phone. */
const MAX_SEGMENT_COUNT = 3;

interface RouteSelectorProps {
  routes: readonly Route[];
  value: Route;
  onChange: (route: Route) => void;
}

export function RouteSelector({ routes, value, onChange }: RouteSelectorProps): ReactNode {
  const options = routes.map((route) => ({
    value: route,
    label: capitalizeText(route),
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
    <Row role="radiogroup" aria-label="Route" gap="sm" canWrap>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
