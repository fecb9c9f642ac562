import Search from 'lucide-react-native/icons/search';
import { memo, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { listRecentSubstances } from '../../../domain/journal/recentSubstances';
import { hasDoseOf, sortPins } from '../../../domain/pins/pins';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import { toSubstanceKey, type SubstanceKey } from '../../../domain/schemas/substanceRef';
import { getSubstanceName } from '../../../domain/substances/catalog';
import { isRoutineSubstance } from '../../../domain/substances/usageType';
import { truncateText } from '../../../lib/text/transformText';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { useStackNavigation } from '../../../navigation/routes';
import { useStoreState } from '../../../state/StoreContext';
import type { StoreState } from '../../../state/storeState';
import { CardList } from '../../../ui/Card';
import { Chip } from '../../../ui/controls/Chip';
import { ChipScrollView } from '../../../ui/controls/ChipScrollView';
import { Icon } from '../../../ui/graphics/Icon';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/lists/ListRow';
import { Section } from '../../../ui/Section';
import { PickerTile, PinTile } from './PinTile';

const MAX_LABEL_LENGTH = 20;
const PICKER_LABEL = 'Something else';

/** An occasional substance stays listed beside its pin, because its dose tends to vary. */
function listLatestIngestions({ journal, nowMs }: StoreState): Ingestion[] {
  const isCoveredByPin = (substanceKey: SubstanceKey): boolean =>
    isRoutineSubstance(journal, substanceKey) &&
    journal.pins.some((pin) => hasDoseOf(pin, substanceKey));
  return listRecentSubstances(journal, nowMs)
    .filter(({ substanceKey }) => !isCoveredByPin(substanceKey))
    .map(({ ingestions: [latestIngestion] }) => latestIngestion.record);
}

function RecentChip({ ingestion }: { ingestion: Ingestion }): ReactNode {
  const openIngestionSheet = useOpenIngestionSheet();
  const substanceKey = toSubstanceKey(ingestion.substanceRef);
  const name = useStoreState(({ journal }) => getSubstanceName(journal.catalog, ingestion));
  const timeAgo = useStoreState(({ formatter, nowMs }) =>
    formatter.formatTimeAgo(ingestion.time, nowMs),
  );
  return (
    <Chip
      label={truncateText(name, MAX_LABEL_LENGTH)}
      accessibilityLabel={`Log ${name}, last logged ${timeAgo}`}
      leading={<SubstanceDot substanceKey={substanceKey} size={8} />}
      description={timeAgo}
      onPress={() => openIngestionSheet({ mode: 'log', substanceKey })}
    />
  );
}

/** The ways to log without the editor: the pins, the picker and the recent substances. */
export const QuickEntries = memo(function QuickEntries(): ReactNode {
  const navigation = useStackNavigation();
  const openIngestionSheet = useOpenIngestionSheet();
  const hasEntries = useStoreState((state) => state.journal.ingestions.length > 0);
  const pins = useStoreState((state) => state.journal.pins);
  const latestIngestions = useStoreState(useShallow(listLatestIngestions));
  const openPicker = (): void => openIngestionSheet({ mode: 'log' });
  const hasPins = pins.length > 0;
  const hasPickerTile = pins.length % 2 === 1;

  if (!hasPins && latestIngestions.length === 0) {
    // The empty state has its own button.
    return (
      hasEntries && (
        <CardList>
          <ListRow icon={Search} label="Log a single dose" onPress={openPicker} />
        </CardList>
      )
    );
  }
  return (
    <Section
      title={hasPins ? 'Today' : 'Recent'}
      action={{
        label: hasPins ? 'Edit' : 'Pin an entry',
        accessibilityLabel: hasPins ? 'Edit pins' : undefined,
        onPress: () => navigation.navigate('PinnedEntries'),
      }}
    >
      {hasPins && (
        <Row gap="sm" align="stretch" canWrap>
          {sortPins(pins).map((pin) => (
            <PinTile key={pin.id} pin={pin} />
          ))}
          {hasPickerTile && <PickerTile label={PICKER_LABEL} onPress={openPicker} />}
        </Row>
      )}
      {(!hasPickerTile || latestIngestions.length > 0) && (
        // Remounting scrolls back to the start when another substance becomes the latest.
        <ChipScrollView key={latestIngestions[0]?.substanceRef.id}>
          {!hasPickerTile && (
            <Chip
              label={PICKER_LABEL}
              leading={<Icon icon={Search} size={16} />}
              onPress={openPicker}
            />
          )}
          {latestIngestions.map((ingestion) => (
            <RecentChip key={toSubstanceKey(ingestion.substanceRef)} ingestion={ingestion} />
          ))}
        </ChipScrollView>
      )}
    </Section>
  );
});
