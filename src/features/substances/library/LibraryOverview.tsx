import Blend from 'lucide-react-native/icons/blend';
import { useMemo, useState, type ReactNode } from 'react';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { resolveSubstanceName } from '../../../domain/journal/substanceIdentity';
import { getLoggedKeys } from '../../../domain/substances/loggedKeys';
import { getSubstanceKey } from '../../../domain/substances/substance';
import { truncateText } from '../../../lib/text/transformText';
import { useStackNavigation } from '../../../navigation/routes';
import { useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { Chip } from '../../../ui/controls/Chip';
import { ChipScrollView } from '../../../ui/controls/ChipScrollView';
import { IconTile } from '../../../ui/graphics/IconTile';
import { ListRow } from '../../../ui/lists/ListRow';
import { Footnote, Section } from '../../../ui/Section';
import { ClassTiles } from './ClassTiles';

const INITIAL_CHIP_COUNT = 12;
const MAX_CHIP_NAME_LENGTH = 28;

/** The logged substances, the latest first, then the custom ones that are not logged. */
function OwnSubstances(): ReactNode {
  const navigation = useStackNavigation();
  const journal = useStoreState((state) => state.journal);
  const { loggedDays, customSubstances } = journal;
  const [isExpanded, setIsExpanded] = useState(false);
  const substanceKeys = useMemo(
    () => [...new Set([...getLoggedKeys(loggedDays), ...customSubstances.map(getSubstanceKey)])],
    [loggedDays, customSubstances],
  );
  const visibleKeys = isExpanded ? substanceKeys : substanceKeys.slice(0, INITIAL_CHIP_COUNT);
  const hiddenCount = substanceKeys.length - visibleKeys.length;
  return (
    substanceKeys.length > 0 && (
      <Section title="In your journal">
        <ChipScrollView>
          {visibleKeys.map((substanceKey) => {
            const name = resolveSubstanceName(journal, substanceKey);
            return (
              <Chip
                key={substanceKey}
                label={truncateText(name, MAX_CHIP_NAME_LENGTH)}
                accessibilityLabel={name}
                leading={<SubstanceDot substanceKey={substanceKey} size={8} />}
                onPress={() => navigation.navigate('SubstanceReference', { substanceKey })}
              />
            );
          })}
          {hiddenCount > 0 && (
            <Chip label={`${hiddenCount} more`} onPress={() => setIsExpanded(true)} />
          )}
        </ChipScrollView>
      </Section>
    )
  );
}

/** What the library shows before a search. */
export function LibraryOverview(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <>
      <CardList>
        <ListRow
          leading={<IconTile icon={Blend} size={32} />}
          label="Check a combination"
          onPress={() => navigation.navigate('CombinationCheck')}
        />
      </CardList>
      <OwnSubstances />
      <Section title="By class">
        <ClassTiles />
      </Section>
      <Footnote>
        A substance can be in several classes. The reference is incomplete and not medically
        reviewed.
      </Footnote>
    </>
  );
}
