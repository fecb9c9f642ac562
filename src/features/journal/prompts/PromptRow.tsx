import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import type { JournalHistory } from '../../../domain/journal/history';
import type { Formatter } from '../../../locale/formatter';
import { useStackNavigation } from '../../../navigation/routes';
import { answerPrompt } from '../../../state/settingsActions';
import { useFormatter, useStore } from '../../../state/StoreContext';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { Card } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { IconButton } from '../../../ui/controls/IconButton';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { listBackupPrompts } from './backupPrompts';
import type { Prompt, PromptAnswer, PromptSource } from './prompt';
import { listDayStartPrompts, listExclusionPrompts, listImportGapPrompts } from './settingPrompts';
import { listMergePrompts, listUsageTypePrompts } from './substancePrompts';

/** In the order in which they are asked. */
const PROMPT_SOURCES: readonly PromptSource[] = [
  listBackupPrompts,
  listImportGapPrompts,
  listMergePrompts,
  listUsageTypePrompts,
  listExclusionPrompts,
  listDayStartPrompts,
];

function findOpenPrompt(history: JournalHistory, formatter: Formatter): Prompt | undefined {
  return PROMPT_SOURCES.flatMap((listPrompts) => listPrompts(history, formatter)).find(
    ({ id }) => !history.settings.answeredPrompts.includes(id),
  );
}

function PromptCard({ id, icon, title, message, answers }: Prompt): ReactNode {
  const store = useStore();
  const navigation = useStackNavigation();
  const openSheet = useOpenSheet();
  const showUndoToast = useUndoToast();
  const [saveAnswer] = useAsyncAction(async (answer?: PromptAnswer) => {
    const undoAnswer = await answerPrompt(store, id, answer?.planChange);
    if (answer?.toastMessage !== undefined) {
      showUndoToast(answer.toastMessage, undoAnswer);
    }
    if (answer?.sheet !== undefined) {
      openSheet(answer.sheet);
    }
    answer?.openScreen?.(navigation);
  });

  return (
    <Card>
      <Column gap="xs">
        <Row gap="sm">
          <Icon icon={icon} size={18} />
          <Text role="heading" weight="semibold" isFlexible>
            {title}
          </Text>
          <View style={styles.dismissButton}>
            <IconButton
              icon={X}
              label="Dismiss"
              color="secondaryText"
              onPress={() => saveAnswer()}
            />
          </View>
        </Row>
        <Text variant="footnote" color="secondaryText">
          {message}
        </Text>
      </Column>
      <Row gap="sm" canWrap>
        {answers.map((answer) => (
          <Button
            key={answer.label}
            label={answer.label}
            variant="secondary"
            isFlexible
            onPress={() => saveAnswer(answer)}
          />
        ))}
      </Row>
    </Card>
  );
}

/** Shows the first prompt that has been neither answered nor dismissed. */
export function PromptRow(): ReactNode {
  const formatter = useFormatter();
  const history = useJournalHistory();
  const prompt = useMemo(() => findOpenPrompt(history, formatter), [history, formatter]);
  return prompt && <PromptCard {...prompt} />;
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the padding of the card.
  dismissButton: { margin: -SPACING.md },
});
