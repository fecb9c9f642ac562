import { useBottomSheet } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { pressButton } from '../../../test/userActions';
import { Button } from '../controls/Button';
import { Sheet } from './Sheet';
import { useOpenSheet } from './sheetContexts';
import { SheetPage } from './SheetPage';
import { SheetProvider } from './SheetProvider';

// What Android users of the sheet library report: no reaction of a new sheet ever runs.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedReaction: () => {},
}));

/** -1 while the sheet is off screen, and 0 once it is open. */
let animatedIndex;

function SheetContent() {
  ({ animatedIndex } = useBottomSheet());
  return <SheetPage title="Dose" />;
}

function OpenButton() {
  const openSheet = useOpenSheet();
  const sheet = (
    <Sheet isFullHeight>
      <SheetContent />
    </Sheet>
  );
  return <Button label="Open" onPress={() => openSheet(sheet)} />;
}

async function emitLayoutEvents() {
  for (const view of screen.container.queryAll(({ props }) => props.onLayout !== undefined)) {
    await fireEvent(view, 'layout', { nativeEvent: { layout: { width: 320, height: 100 } } });
  }
}

test.each([0, 2000])(
  'a sheet that misses its reactions opens after a layout at %d ms',
  async (layoutDelayMs) => {
    await render(
      <SheetProvider subscribeToBackButton={jest.fn()}>
        <OpenButton />
      </SheetProvider>,
      { wrapper: GestureHandlerRootView },
    );
    await pressButton('Open');
    await act(() => jest.advanceTimersByTimeAsync(layoutDelayMs));

    await emitLayoutEvents();
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(animatedIndex.get()).toBe(0);
  },
);
