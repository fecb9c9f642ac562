import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import PinIcon from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { useUndoToast } from '../../components/actions/useUndoToast';
import { DoseListRow } from '../../components/experience/DoseListRow';
import { getPinName, getPinSubstanceKey, sortPins } from '../../domain/pins/pins';
import type { Pin, PinnedDose } from '../../domain/schemas/pin';
import { describePin } from '../../locale/pinLabels';
import { useOpenIngestionSheet } from '../../navigation/ingestionSheet';
import { movePin, pinDose } from '../../state/pinActions';
import { useStore, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { TrailingIconButton } from '../../ui/controls/TrailingIconButton';
import { IconTile } from '../../ui/graphics/IconTile';
import { RowContent } from '../../ui/lists/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Footnote, Section } from '../../ui/Section';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { EarlierEntries } from './EarlierEntries';
import { PinSheet } from './PinSheet';

interface PinRowProps {
  pin: Pin;
  isFirst: boolean;
  isLast: boolean;
  onEdit: () => void;
}

function PinRow({ pin, isFirst, isLast, onEdit }: PinRowProps): ReactNode {
  const store = useStore();
  const name = useStoreState(({ journal }) => getPinName(pin, journal.catalog));
  const doseText = useStoreState(({ journal, formatter }) => describePin(journal, pin, formatter));
  const [moveRow] = useAsyncAction((offset: -1 | 1) => movePin(store, pin.id, offset));
  return (
    <DoseListRow
      substanceKey={getPinSubstanceKey(pin)}
      name={name}
      details={[doseText]}
      onPress={onEdit}
    >
      <IconButton
        icon={ArrowUp}
        label={`Move ${name} up`}
        color="secondaryText"
        isDisabled={isFirst}
        onPress={() => moveRow(-1)}
      />
      <TrailingIconButton
        icon={ArrowDown}
        label={`Move ${name} down`}
        color="secondaryText"
        isDisabled={isLast}
        onPress={() => moveRow(1)}
      />
    </DoseListRow>
  );
}

export function PinnedEntriesScreen(): ReactNode {
  const store = useStore();
  const openSheet = useOpenSheet();
  const openIngestionSheet = useOpenIngestionSheet();
  const showUndoToast = useUndoToast();
  const pins = sortPins(useStoreState((state) => state.journal.pins));
  const [pinEarlierDose] = useAsyncAction(async (dose: PinnedDose) =>
    showUndoToast('Pinned to Journal', await pinDose(store, dose)),
  );
  const openPinSheet = (pin?: Pin): void =>
    openSheet(<PinSheet pin={pin} openIngestionSheet={openIngestionSheet} />);
  return (
    <Screen footer={<Button icon={Plus} label="New pin or set" onPress={() => openPinSheet()} />}>
      {pins.length === 0 ? (
        <CardList>
          <RowContent
            leading={<IconTile icon={PinIcon} />}
            label="Nothing pinned yet"
            description="A pin stays on Journal. One tap logs its entry, or a set such as your morning medicines."
          />
        </CardList>
      ) : (
        <Section title="On Journal">
          <CardList>
            {pins.map((pin, index) => (
              <PinRow
                key={pin.id}
                pin={pin}
                isFirst={index === 0}
                isLast={index === pins.length - 1}
                onEdit={() => openPinSheet(pin)}
              />
            ))}
          </CardList>
          <Footnote>
            On Journal, tap a pin to log it now. Hold it to log it at another time.
          </Footnote>
        </Section>
      )}
      <EarlierEntries
        action={{ label: 'Pin', icon: PinIcon }}
        excludedDoses={pins.flatMap(({ doses }) => doses)}
        onSelect={pinEarlierDose}
      />
    </Screen>
  );
}
