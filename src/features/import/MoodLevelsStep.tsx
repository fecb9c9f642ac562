import { useState, type ReactNode } from 'react';
import { truncateText } from '../../domain/import/importText';
import { MOOD_LABELS, MOOD_LEVELS, type MoodLevel } from '../../domain/schemas/moodEntry';
import type { ImportPreview } from '../../state/importActions';
import { useFormatter } from '../../state/StoreContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Footnote } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';

// A file with shifted columns has a different, long label in every row.
const MAX_VISIBLE_LABEL_COUNT = 50;
const MAX_VISIBLE_LABEL_LENGTH = 60;

interface MoodLevelsStepProps {
  preview: ImportPreview;
  errorNotice: ReactNode;
  onSubmit: (levelsByMoodLabel: ReadonlyMap<string, MoodLevel>) => void;
}

export function MoodLevelsStep({ preview, errorNotice, onSubmit }: MoodLevelsStepProps): ReactNode {
  const { formatCount } = useFormatter();
  const [levels, setLevels] = useState(preview.levelsByMoodLabel);
  const { moodLabels } = preview.plan;
  const hiddenCount = moodLabels.length - MAX_VISIBLE_LABEL_COUNT;
  return (
    <Screen footer={<Button label="Continue" onPress={() => onSubmit(levels)} />}>
      {errorNotice}
      <Notice
        tone="accent"
        title="Choose a level for your own moods"
        message="The file has their names but not their levels. Days with a mood that you leave open are skipped."
      />
      {moodLabels.slice(0, MAX_VISIBLE_LABEL_COUNT).map(({ label, entryCount }) => (
        <Card
          key={label}
          title={`“${truncateText(label, MAX_VISIBLE_LABEL_LENGTH)}”`}
          accessory={
            <Text variant="footnote" color="secondaryText" align="right">
              {formatCount(entryCount, 'entry', 'entries')}
            </Text>
          }
        >
          <SegmentedControl
            accessibilityLabel={label}
            options={MOOD_LEVELS.map((value) => ({ value, label: MOOD_LABELS[value] }))}
            value={levels.get(label) ?? null}
            onChange={(level) => setLevels((current) => new Map(current).set(label, level))}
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
