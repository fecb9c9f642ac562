import type { ReactNode } from 'react';
import { getSubstanceProfile } from '../../domain/combinations/interactionProfile';
import { findLongestWashout } from '../../domain/combinations/washouts';
import type { ReferenceSubstance } from '../../domain/schemas/reference';
import { capitalizeText, pluralize } from '../../lib/text/transformText';
import { CardList } from '../../ui/Card';
import { RowContent, type RowContentProps } from '../../ui/lists/ListRow';
import { Section } from '../../ui/Section';
import { formatSources, formatWashoutPeriod } from '../combinations/noticeText';

function listFacts(substance: ReferenceSubstance): RowContentProps[] {
  const { brands, aliases, usualRoutes } = substance;
  const washout = findLongestWashout(getSubstanceProfile(substance));
  const facts: RowContentProps[] = [];
  if (aliases.length > 0) {
    const otherNames = new Set([...brands, ...aliases]);
    facts.push({ label: 'Also known as', description: [...otherNames].join(', ') });
  }
  if (usualRoutes.length > 0) {
    facts.push({
      label: pluralize(usualRoutes.length, 'Usual route'),
      value: capitalizeText(usualRoutes.join(', ')),
    });
  }
  if (washout !== undefined && washout.days > 1) {
    facts.push({
      label: 'Can still interact',
      value: `${formatWashoutPeriod(washout.days)} after a dose`,
      description: `Possibly longer. ${formatSources([washout.source])}`,
    });
  }
  return facts;
}

export function EntryFacts({ substance }: { substance: ReferenceSubstance }): ReactNode {
  const facts = listFacts(substance);
  return (
    facts.length > 0 && (
      <Section title="Details">
        <CardList>
          {facts.map((fact) => (
            <RowContent key={fact.label} {...fact} />
          ))}
        </CardList>
      </Section>
    )
  );
}
