import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui/feedback/Notice';
import { Screen } from '../../../ui/screen/Screen';
import { TopicCard, type Topic } from './TopicCard';

const TOPICS: readonly Topic[] = [
  {
    title: 'How do I move to a new phone?',
    paragraphs: [
      'The phone’s own backup doesn’t include your journal. In Settings, save a backup with Back up and export. Move the file to the new phone, and open it there with Import history.',
    ],
  },
  {
    title: 'Can I bring history from another app?',
    paragraphs: [
      'Export a file from that app, then open it with Import history. A preview shows what would be added and skipped before anything is saved.',
    ],
  },
  {
    title: 'What if I forget my PIN or passphrase?',
    paragraphs: [
      'Nobody can reset either. Forgot PIN, on the lock screen, clears the PIN by deleting all data. You can then restore a backup.',
      'An encrypted backup doesn’t open without its passphrase. While you still have your journal, you can save a new backup.',
    ],
  },
  {
    title: 'Why did my sober streak reset?',
    paragraphs: [
      'The streak counts calendar days since your latest ingestion of any substance. To leave out coffee or a medication, select it under Streak exclusions.',
      'Days before a start date, or marked as not logged, don’t count either. Tap the streak card to see them.',
    ],
  },
  {
    title: 'Why is there no curve for an ingestion?',
    paragraphs: [
      'A curve needs the length of each phase for that substance and route. With only a total duration, the timeline shows a flat bar. With neither, it says “no timeline data”.',
    ],
  },
  {
    title: 'What is an unreadable record?',
    paragraphs: [
      'A record that was damaged in the phone’s storage. The app skips it, counts it in Settings and opens the rest of your journal.',
    ],
  },
];

export function SupportScreen(): ReactNode {
  return (
    <Screen>
      <Notice
        tone="warning"
        icon={Phone}
        title="In an emergency"
        message="Call your local emergency number. This app can’t contact anyone for you."
      />
      {TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}
