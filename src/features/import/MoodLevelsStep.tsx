import { useState, type ReactNode } from 'react';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { MoodPicker } from '../../components/mood/MoodPicker';
import type { MoodLevel } from '../../domain/schemas/moodEntry';
import { truncateText } from '../../lib/text/transformText';
import type { ImportPreview } from '../../state/importActions';
import { useFormatter } from '../../state/StoreContext';
import { Card } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { Notice } from '../../ui/feedback/Notice';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen/Screen';
import { Footnote } from '../../ui/Section';
import { Text } from '../../ui/Text';

// A file with shifted columns has a different, long label in every row.
const MAX_VISIBLE_LABEL_COUNT = 50;
const MAX_VISIBLE_LABEL_LENGTH = 60;

interface MoodLevelsStepProps {
  preview: ImportPreview;
  errorNotice: ReactNode;
  onSubmit: (levelsByMoodLabel: ReadonlyMap<string, MoodLevel>) => void;
  onPickFile: () => void;
}

export function MoodLevelsStep({
  preview,
  errorNotice,
  onSubmit,
  onPickFile,
}: MoodLevelsStepProps): ReactNode {
  const { formatCount } = useFormatter();
  const [levels, setLevels] = useState(preview.levelsByMoodLabel);
  useDiscardGuard(levels.size > 0);
  const { moodLabels } = preview.plan;
  const hiddenCount = moodLabels.length - MAX_VISIBLE_LABEL_COUNT;
  return (
    <Screen
      footer={
        <>
          {errorNotice}
          {/* In the last position, a double tap would also press the preview's Import button. */}
          <Button label="Continue" onPress={() => onSubmit(levels)} />
          <Button label="Choose another file" variant="text" onPress={onPickFile} />
        </>
      }
    >
      <Notice
        tone="accent"
        title="Choose a level for each mood"
        message="The file names your custom moods, but not their levels. Their days are skipped unless you choose one."
      />
      {moodLabels.slice(0, MAX_VISIBLE_LABEL_COUNT).map(({ label, entryCount }) => (
        <Card
          key={label}
          title={`“${truncateText(label, MAX_VISIBLE_LABEL_LENGTH)}”`}
          accessory={
            <Column>
              <Text variant="footnote" color="secondaryText">
                {formatCount(entryCount, 'entry', 'entries')}
              </Text>
            </Column>
          }
        >
          <MoodPicker
            optionRole="radio"
            selectedMood={levels.get(label) ?? null}
            onSelect={(level) => setLevels((current) => new Map(current).set(label, level))}
          />
        </Card>
      ))}
      {hiddenCount > 0 && (
        <Footnote>
          Import the file again afterward for the {formatCount(hiddenCount, 'mood')} not shown here.
        </Footnote>
      )}
    </Screen>
  );
}
