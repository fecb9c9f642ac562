import type { ReactNode } from 'react';
import type { ReferenceSubstance } from '../../domain/schemas/reference';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { findParent, listIngredients, listVariants } from '../../domain/substances/reference';
import { findReferenceEntry } from '../../domain/substances/referenceEntry';
import {
  getClassLabel,
  getSubstanceKey,
  isReferenceSubstance,
  type Substance,
} from '../../domain/substances/substance';
import { CardList } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { Footnote, Section } from '../../ui/Section';

interface Relation {
  title: string;
  entries: readonly ReferenceSubstance[];
  note: string;
}

/** Returns the entries from which `substance` has its combinations. */
function findOrigin(substance: Substance): Relation | undefined {
  if (!isReferenceSubstance(substance)) {
    const entry = findReferenceEntry(substance);
    const note = 'Its combinations apply to your substance, because the names match.';
    return entry && { title: 'In the reference', entries: [entry], note };
  }
  const parent = findParent(substance);
  if (parent !== undefined) {
    const figuresText = substance.routes.length === 0 ? 'doses and durations' : 'doses';
    const note = `The class and combinations are those of ${parent.name}. Its ${figuresText} do not apply to this form.`;
    return { title: 'Related to', entries: [parent], note };
  }
  const note = 'The combinations of each ingredient apply.';
  return { title: 'Ingredients', entries: listIngredients(substance), note };
}

interface LinkProps {
  onOpenSubstance: (substanceKey: SubstanceKey) => void;
}

function EntryLinks({ title, entries, note, onOpenSubstance }: Relation & LinkProps): ReactNode {
  return (
    entries.length > 0 && (
      <Section title={title}>
        <CardList>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              label={entry.name}
              description={[entry.brands[0], getClassLabel(entry)].filter(Boolean).join(' · ')}
              onPress={() => onOpenSubstance(getSubstanceKey(entry))}
            />
          ))}
        </CardList>
        <Footnote>{note}</Footnote>
      </Section>
    )
  );
}

/** The ingredients of a product, the parent of a variant, or the entry of a custom substance. */
export function OriginLinks({
  substance,
  ...props
}: { substance: Substance } & LinkProps): ReactNode {
  const origin = findOrigin(substance);
  return origin && <EntryLinks {...origin} {...props} />;
}

export function VariantLinks({
  substance,
  ...props
}: { substance: ReferenceSubstance } & LinkProps): ReactNode {
  return (
    <EntryLinks
      title="Other forms"
      entries={listVariants(substance)}
      note="Their doses and durations can differ."
      {...props}
    />
  );
}
