import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import PinIcon from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { useUndoToast } from '../../components/actions/useUndoToast';
import { SubstanceDot } from '../../components/substance/SubstanceDot';
import { getPinName, getPinSubstanceKey, sortPins } from '../../domain/pins/pins';
import type { Pin, PinnedDose } from '../../domain/schemas/pin';
import { describePin } from '../../locale/pinLabels';
import { useOpenIngestionSheet } from '../../navigation/ingestionSheet';
import { movePin, pinDose } from '../../state/pinActions';
import { useStore, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { Touchable } from '../../ui/controls/Touchable';
import { TrailingIconButton } from '../../ui/controls/TrailingIconButton';
import { Icon } from '../../ui/graphics/Icon';
import { IconTile } from '../../ui/graphics/IconTile';
import { Column, Row } from '../../ui/layout';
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
  const [moveBy] = useAsyncAction((offset: -1 | 1) => movePin(store, pin.id, offset));
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Touchable aria-label={`Edit ${name}, ${doseText}`} onPress={onEdit}>
          <RowContent
            leading={<SubstanceDot substanceKey={getPinSubstanceKey(pin)} />}
            label={name}
            description={doseText}
          >
            <Icon icon={Pencil} />
          </RowContent>
        </Touchable>
      </Column>
      <Row>
        <IconButton
          icon={ArrowUp}
          label={`Move ${name} up`}
          color="secondaryText"
          isDisabled={isFirst}
          onPress={() => moveBy(-1)}
        />
        <TrailingIconButton
          icon={ArrowDown}
          label={`Move ${name} down`}
          color="secondaryText"
          isDisabled={isLast}
          onPress={() => moveBy(1)}
        />
      </Row>
    </Row>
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
        icon={PinIcon}
        actionLabel="Pin"
        excludedDoses={pins.flatMap(({ doses }) => doses)}
        onSelect={pinEarlierDose}
      />
    </Screen>
  );
}
