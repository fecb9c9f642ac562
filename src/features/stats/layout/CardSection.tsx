import type { PropsWithChildren, ReactNode } from 'react';
import { Column } from '../../../ui/layout';
import { Section } from '../../../ui/Section';

/** A `Section` of several cards. */
export function CardSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Section title={title}>
      <Column gap="md">{children}</Column>
    </Section>
  );
}
