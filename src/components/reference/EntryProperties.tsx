import type { ReactNode } from 'react';
import { getSubstanceProfile } from '../../domain/combinations/interactionProfile';
import { findLongestWashout } from '../../domain/combinations/washouts';
import type { ReferenceSubstance } from '../../domain/schemas/reference';
import { capitalizeText, pluralize } from '../../lib/text/transformText';
import { CardList } from '../../ui/Card';
import { RowContent, type RowContentProps } from '../../ui/lists/ListRow';
import { Section } from '../../ui/Section';
import { formatSources, formatWashoutPeriod } from '../combinations/noticeText';

function listPropertyRows(substance: ReferenceSubstance): RowContentProps[] {
  const { brands, aliases, usualRoutes } = substance;
  const washout = findLongestWashout(getSubstanceProfile(substance));
  const rows: RowContentProps[] = [];
  if (aliases.length > 0) {
    const otherNames = new Set([...brands, ...aliases]);
    rows.push({ label: 'Also known as', description: [...otherNames].join(', ') });
  }
  if (usualRoutes.length > 0) {
    rows.push({
      label: pluralize(usualRoutes.length, 'Usual route'),
      value: capitalizeText(usualRoutes.join(', ')),
    });
  }
  if (washout !== undefined && washout.days > 1) {
    rows.push({
      label: 'Can still interact',
      value: `${formatWashoutPeriod(washout.days)} after a dose`,
      description: `Possibly longer. ${formatSources([washout.source])}`,
    });
  }
  return rows;
}

export function EntryProperties({ substance }: { substance: ReferenceSubstance }): ReactNode {
  const rows = listPropertyRows(substance);
  return (
    rows.length > 0 && (
      <Section title="Details">
        <CardList>
          {rows.map((row) => (
            <RowContent key={row.label} {...row} />
          ))}
        </CardList>
      </Section>
    )
  );
}
