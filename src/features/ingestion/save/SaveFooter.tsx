import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { ErrorNotice } from '../../../ui/Notice';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import type { IngestionEntry } from '../useIngestionEntry';
import type { Destination } from './useDestination';
import { useSaveCommand } from './useSaveCommand';

interface SaveFooterProps {
  entry: IngestionEntry;
  destination: Destination;
  onChangeDestination: () => void;
}

export function SaveFooter({
  entry,
  destination,
  onChangeDestination,
}: SaveFooterProps): ReactNode {
  const { request, form } = entry;
  const { colors } = useTheme();
  const { close } = useCurrentSheet();
  const { label, saveIngestion } = useSaveCommand(request, destination.experience);
  const save = useAsyncAction(
    form.handleSubmit(async (ingestion) => {
      await saveIngestion(ingestion);
      close();
    }),
  );
  return (
    <>
      {save.errorMessage !== null && <ErrorNotice message={save.errorMessage} />}
      <Row gap="sm" align="stretch">
        <Column isFlexible>
          <Button label={label} isPending={save.isPending} onPress={save.run} />
        </Column>
        {request.mode === 'log' && destination.options.length > 0 && (
          <Touchable
            aria-label="Change experience"
            disabled={save.isPending}
            onPress={onChangeDestination}
            style={[styles.changeButton, { backgroundColor: colors.accentBackground }]}
          >
            <Icon icon={ChevronsUpDown} />
          </Touchable>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  changeButton: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
  },
});
