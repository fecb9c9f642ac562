import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { usePickSoberSince } from '../../components/actions/usePickSoberSince';
import { updateSettings } from '../../state/settingsActions';
import { useFormatter, useStore, useStoreState } from '../../state/StoreContext';
import { Card } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { IconTile } from '../../ui/graphics/IconTile';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../../ui/sheet/SheetPage';
import { Text } from '../../ui/Text';

export function SoberSinceSheet(): ReactNode {
  const store = useStore();
  const formatter = useFormatter();
  const soberSince = useStoreState((state) => state.journal.settings.soberSince);
  const pickSoberSince = usePickSoberSince();
  const { closeSheet } = useCurrentSheet();
  const [clearDate, { errorMessage }] = useAsyncAction(async () => {
    await updateSettings(store, { soberSince: null });
    closeSheet();
  });

  function pickDate(): void {
    closeSheet();
    pickSoberSince();
  }

  return (
    <Sheet>
      <FittedSheetPage title="Sober since">
        <Card>
          <Row gap="md">
            <IconTile icon={CalendarCheck} />
            <Text variant="heading">
              {soberSince === null
                ? 'No date set'
                : formatter.formatDate(soberSince, 'monthDayYear')}
            </Text>
          </Row>
          <Text variant="subhead" color="secondaryText">
            Your streak counts from this date or your latest logged use, whichever is later.
          </Text>
        </Card>
        {errorMessage !== null && <ErrorNotice message={errorMessage} />}
        <Column gap="xs">
          <Button label={soberSince === null ? 'Set date' : 'Change date'} onPress={pickDate} />
          {soberSince !== null && (
            <Button label="Clear date" variant="destructiveText" onPress={clearDate} />
          )}
        </Column>
      </FittedSheetPage>
    </Sheet>
  );
}
