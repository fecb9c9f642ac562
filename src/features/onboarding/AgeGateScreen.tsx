import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSaveAction } from '../../components/actions/useAsyncAction';
import { DisclaimerPoints } from '../../components/DisclaimerPoints';
import { acceptDisclaimer } from '../../state/settingsActions';
import { useStore } from '../../state/StoreContext';
import { useAnnouncement } from '../../ui/accessibility/useAnnouncement';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { ErrorNotice, Notice } from '../../ui/feedback/Notice';
import { CurveIllustration } from '../../ui/graphics/CurveIllustration';
import { Column } from '../../ui/layout';
import { CheckboxRow } from '../../ui/lists/CheckboxRow';
import { StandaloneScreen } from '../../ui/screen/Screen';
import { useIsShortWindow } from '../../ui/screen/useIsShortWindow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { SPACING } from '../../ui/theme/tokens';

const DECLINE_MESSAGE =
  'The journal opens only for adults who accept these points. You can close the app, or check both boxes to continue.';

function DeclineNotice(): ReactNode {
  useAnnouncement(DECLINE_MESSAGE);
  return <Notice message={DECLINE_MESSAGE} />;
}

/** The buttons scroll with the text. On a small phone, a fixed footer would hide the checkboxes. */
export function AgeGateScreen(): ReactNode {
  const store = useStore();
  const { substanceColors } = useTheme();
  const isShortWindow = useIsShortWindow();
  const [isAdult, setIsAdult] = useState(false);
  const [hasUnderstood, setHasUnderstood] = useState(false);
  const [hasDeclined, setHasDeclined] = useState(false);
  const [saveAcceptance, { isPending, errorMessage }] = useSaveAction(() =>
    acceptDisclaimer(store),
  );
  const canContinue = isAdult && hasUnderstood;

  function handleDecline(): void {
    setIsAdult(false);
    setHasUnderstood(false);
    setHasDeclined(true);
  }

  return (
    <StandaloneScreen>
      <Column gap="xl" justify="center" style={styles.introduction}>
        {!isShortWindow && (
          <CurveIllustration
            curveColors={[substanceColors.orange, substanceColors.indigo]}
            width="100%"
          />
        )}
        <Text role="heading" variant="largeTitle">
          A private place{'\n'}to keep track
        </Text>
        <DisclaimerPoints />
      </Column>
      <CardList>
        <CheckboxRow label="I am an adult" isChecked={isAdult} onChange={setIsAdult} />
        <CheckboxRow label="I understand" isChecked={hasUnderstood} onChange={setHasUnderstood} />
      </CardList>
      <Column gap="sm">
        {hasDeclined && !canContinue && <DeclineNotice />}
        {errorMessage !== null && <ErrorNotice message={errorMessage} />}
        <Button
          label="Continue"
          isDisabled={!canContinue}
          isPending={isPending}
          onPress={saveAcceptance}
        />
        <Button label="Decline" variant="neutralText" onPress={handleDecline} />
      </Column>
    </StandaloneScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
