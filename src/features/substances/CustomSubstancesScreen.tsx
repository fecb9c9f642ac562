import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useIngestionCounts } from '../../components/customSubstance/useIngestionCounts';
import { SubstanceDot } from '../../components/substance/SubstanceDot';
import { SUBSTANCE_GROUP_LABELS } from '../../domain/combinations/groups';
import type { CustomSubstance } from '../../domain/schemas/customSubstance';
import { getSubstanceKey } from '../../domain/substances/substance';
import { sortByName } from '../../lib/text/sortByName';
import type { StackScreenProps } from '../../navigation/routes';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Button } from '../../ui/controls/Button';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../ui/controls/FloatingButton';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/lists/ListRow';
import { SectionList } from '../../ui/lists/SectionList';
import { Screen } from '../../ui/screen/Screen';

const ADD_LABEL = 'Add custom substance';

export function CustomSubstancesScreen({
  navigation,
}: StackScreenProps<'CustomSubstances'>): ReactNode {
  const formatter = useFormatter();
  const countIngestions = useIngestionCounts(useStoreState((state) => state.journal.ingestions));
  const customSubstances = useStoreState((state) => state.journal.customSubstances);
  const sortedSubstances = useMemo(() => sortByName(customSubstances), [customSubstances]);
  const openNewEditor = (): void => navigation.navigate('CustomSubstanceEditor', {});

  const getSectionTitle = useCallback(
    () => formatter.formatCount(customSubstances.length, 'substance'),
    [formatter, customSubstances],
  );
  const renderRow = useCallback(
    (substance: CustomSubstance) => {
      const { id, name, group, defaultUnit } = substance;
      const ingestionCount = countIngestions(substance);
      const details = [
        ingestionCount === 0 ? 'Not logged' : formatter.formatCount(ingestionCount, 'ingestion'),
        defaultUnit,
        group && SUBSTANCE_GROUP_LABELS[group],
      ];
      return (
        <ListRow
          leading={<SubstanceDot substanceKey={getSubstanceKey(substance)} />}
          label={name}
          description={details.filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('CustomSubstanceEditor', { customSubstanceId: id })}
        />
      );
    },
    [countIngestions, formatter, navigation],
  );

  if (customSubstances.length === 0) {
    return (
      <Screen>
        <EmptyState
          illustration={<IconIllustration icon={Tag} />}
          title="No custom substances"
          message="They cover what the reference lacks, such as a herbal blend."
        >
          <Button label={ADD_LABEL} onPress={openNewEditor} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Column isFlexible>
      <SectionList
        items={sortedSubstances}
        getKey={getSubstanceKey}
        getSectionTitle={getSectionTitle}
        renderRow={renderRow}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
      />
      <FloatingButton icon={Plus} label={ADD_LABEL} onPress={openNewEditor} />
    </Column>
  );
}
