import type { ComponentProps, ReactNode } from 'react';
import { SwitchRow } from '../../ui/lists/SwitchRow';

const WARNING = 'As written, so they can mention other substances';

interface NotesSwitchRowProps extends Pick<
  ComponentProps<typeof SwitchRow>,
  'label' | 'isOn' | 'onChange'
> {
  countText?: string;
}

/** Adds the user's own words to an export. The choice of substances does not filter them. */
export function NotesSwitchRow({ countText, ...props }: NotesSwitchRowProps): ReactNode {
  return (
    <SwitchRow
      {...props}
      description={countText === undefined ? WARNING : `${countText}. ${WARNING}.`}
    />
  );
}
