import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { resolveSubstanceName } from '../../domain/journal/substanceIdentity';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import type { UsageType } from '../../domain/schemas/usageType';
import { getUsageType } from '../../domain/substances/usageType';
import { setStreakExclusion, setUsageType } from '../../state/settingsActions';
import { useStore, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Chip } from '../../ui/controls/Chip';
import { Icon } from '../../ui/graphics/Icon';
import { ListRow, type RowContentProps } from '../../ui/lists/ListRow';
import { SwitchRow } from '../../ui/lists/SwitchRow';
import { Footnote } from '../../ui/Section';
import { Sheet } from '../../ui/sheet/Sheet';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../../ui/sheet/SheetPage';
import { useAsyncAction } from '../actions/useAsyncAction';
import { USAGE_TYPE_LABELS, USAGE_TYPE_TITLE, UsageTypeOptions } from './UsageTypeOptions';

interface UsageTypeProps {
  substanceKey: SubstanceKey;
}

/** Saves each choice at once. It stays open, so that the effect on the streak is seen. */
function UsageTypeSheet({ substanceKey }: UsageTypeProps): ReactNode {
  const store = useStore();
  const journal = useStoreState((state) => state.journal);
  const [saveUsageType] = useAsyncAction((usageType: UsageType) =>
    setUsageType(store, substanceKey, usageType),
  );
  const [saveExclusion] = useAsyncAction((isExcluded: boolean) =>
    setStreakExclusion(store, substanceKey, isExcluded),
  );
  return (
    <Sheet>
      <FittedSheetPage title={resolveSubstanceName(journal, substanceKey)} isReadOnly>
        <UsageTypeOptions value={getUsageType(journal, substanceKey)} onChange={saveUsageType} />
        <Footnote>Applies to new quick entries. Earlier ones stay where they are.</Footnote>
        <CardList>
          <SwitchRow
            label="Exclude from the sober streak"
            isOn={journal.settings.streakExcluded.includes(substanceKey)}
            onChange={saveExclusion}
          />
        </CardList>
      </FittedSheetPage>
    </Sheet>
  );
}

/** Shows the usage type of a substance, and opens a sheet to change it. */
export function UsageTypeButton({ substanceKey }: UsageTypeProps): ReactNode {
  const openSheet = useOpenSheet();
  const usageType = useStoreState(({ journal }) => getUsageType(journal, substanceKey));
  return (
    <Chip
      label={USAGE_TYPE_LABELS[usageType]}
      accessibilityLabel={`${USAGE_TYPE_TITLE}: ${USAGE_TYPE_LABELS[usageType]}`}
      trailing={<Icon icon={ChevronDown} color="text" size={16} />}
      onPress={() => openSheet(<UsageTypeSheet substanceKey={substanceKey} />)}
    />
  );
}

interface UsageTypeRowProps extends UsageTypeProps {
  /** Replaces the icon and the title, in a list of several substances. */
  content?: RowContentProps;
}

/** As `UsageTypeButton`, for a card list. */
export function UsageTypeRow({
  substanceKey,
  content = { icon: Repeat, label: USAGE_TYPE_TITLE },
}: UsageTypeRowProps): ReactNode {
  const openSheet = useOpenSheet();
  const usageType = useStoreState(({ journal }) => getUsageType(journal, substanceKey));
  return (
    <ListRow
      {...content}
      value={USAGE_TYPE_LABELS[usageType]}
      onPress={() => openSheet(<UsageTypeSheet substanceKey={substanceKey} />)}
    />
  );
}
