import type { ReactNode } from 'react';
import type { ReferenceSubstance } from '../../domain/schemas/reference';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { findParent, listIngredients } from '../../domain/substances/reference';
import { getClassLabel, getSubstanceKey } from '../../domain/substances/substance';
import { CardList } from '../../ui/Card';
import { ListRow, RowContent } from '../../ui/lists/ListRow';
import { Footnote, Section } from '../../ui/Section';

interface RelatedSubstancesProps {
  substance: ReferenceSubstance;
  onOpenSubstance?: (substanceKey: SubstanceKey) => void;
}

function RelatedRow({ substance, onOpenSubstance }: RelatedSubstancesProps): ReactNode {
  const content = { label: substance.name, description: getClassLabel(substance) ?? undefined };
  return onOpenSubstance === undefined ? (
    <RowContent {...content} />
  ) : (
    <ListRow {...content} onPress={() => onOpenSubstance(getSubstanceKey(substance))} />
  );
}

/** The parent of a variant, or the ingredients of a combination product. */
export function RelatedSubstances({
  substance,
  onOpenSubstance,
}: RelatedSubstancesProps): ReactNode {
  const parent = findParent(substance);
  if (parent !== undefined) {
    const figuresText = substance.routes.length === 0 ? 'doses and durations' : 'doses';
    return (
      <Section title="Related to">
        <CardList>
          <RelatedRow substance={parent} onOpenSubstance={onOpenSubstance} />
        </CardList>
        <Footnote>
          {`The class and combinations are those of ${parent.name}. Its ${figuresText} do not apply to this entry.`}
        </Footnote>
      </Section>
    );
  }
  const ingredients = listIngredients(substance);
  return (
    ingredients.length > 0 && (
      <Section title="Ingredients">
        <CardList>
          {ingredients.map((ingredient) => (
            <RelatedRow
              key={ingredient.id}
              substance={ingredient}
              onOpenSubstance={onOpenSubstance}
            />
          ))}
        </CardList>
      </Section>
    )
  );
}
