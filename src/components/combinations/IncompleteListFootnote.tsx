import type { ReactNode } from 'react';
import { Footnote } from '../../ui/Section';

export function IncompleteListFootnote(): ReactNode {
  return <Footnote>The list of combinations is incomplete. No notice does not mean safe.</Footnote>;
}
