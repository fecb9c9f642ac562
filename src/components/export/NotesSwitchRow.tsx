import type { ComponentProps, ReactNode } from 'react';
import { SwitchRow } from '../../ui/lists/SwitchRow';

/** Adds the user's own words to an export. The choice of substances does not filter them. */
export function NotesSwitchRow(
  props: Pick<ComponentProps<typeof SwitchRow>, 'label' | 'isOn' | 'onChange'>,
): ReactNode {
  return <SwitchRow {...props} description="As written, so they can mention other substances" />;
}
