import { useMemo, type ReactNode } from 'react';
import { SubstanceDot } from '../../../components/SubstanceDot';
import { groupBySubstance } from '../../../domain/journal/groupBySubstance';
import {
  isSingleSubstance,
  type SubstanceFilter,
} from '../../../domain/statistics/substanceFilter';
import { sortByName } from '../../../domain/substances/sortByName';
import { useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { RadioRow } from '../../../ui/RadioRow';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../../../ui/sheet/SheetPage';
import { useExcludedNames } from '../useExcludedNames';
import { useFilterLabel } from './useFilterLabel';

export interface FilterProps {
  filter: SubstanceFilter;
  onChange: (filter: SubstanceFilter) => void;
}

interface FilterRowProps extends FilterProps {
  option: SubstanceFilter;
  description?: string;
}

function FilterRow({ option, description, filter, onChange }: FilterRowProps): ReactNode {
  const { close } = useCurrentSheet();
  const label = useFilterLabel(option);
  return (
    <RadioRow
      label={label}
      description={description}
      leading={isSingleSubstance(option) && <SubstanceDot substanceKey={option} />}
      isSelected={option === filter}
      onPress={() => {
        onChange(option);
        close();
      }}
    />
  );
}

export function FilterSheet(props: FilterProps): ReactNode {
  const { ingestions, catalog } = useStoreState((state) => state.journal);
  const substances = useMemo(
    () => sortByName(groupBySubstance(ingestions, catalog)),
    [ingestions, catalog],
  );
  const excludedNames = useExcludedNames();
  const exclusionText =
    excludedNames.length === 0
      ? 'You have no streak exclusions. They are chosen in Settings.'
      : `Leaves out your streak exclusions: ${excludedNames.join(', ')}.`;
  return (
    <Sheet>
      <FittedSheetPage title="Filter">
        <Column role="radiogroup" aria-label="Substances" gap="md">
          <CardList>
            <FilterRow option="all" {...props} />
            <FilterRow option="allButExcluded" description={exclusionText} {...props} />
          </CardList>
          <Section title="One substance">
            <CardList>
              {substances.map(({ substanceKey }) => (
                <FilterRow key={substanceKey} option={substanceKey} {...props} />
              ))}
            </CardList>
          </Section>
        </Column>
      </FittedSheetPage>
    </Sheet>
  );
}
