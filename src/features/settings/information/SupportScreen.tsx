import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Download from 'lucide-react-native/icons/download';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui/feedback/Notice';
import { Screen } from '../../../ui/screen/Screen';
import { TopicCard, type Topic } from './TopicCard';

const TOPICS: readonly Topic[] = [
  {
    icon: Smartphone,
    title: 'How do I move to a new phone?',
    paragraphs: [
      'The phone’s own backup doesn’t include your journal. In Settings, open Back up and export, and create a backup. Move the file to the new phone, and restore it there.',
    ],
  },
  {
    icon: ArchiveRestore,
    title: 'Does a restore replace my journal?',
    paragraphs: [
      'No, the two are merged. A newer backup can change or remove entries. The preview lists those first, and you can keep each as it is.',
    ],
  },
  {
    icon: Download,
    title: 'Can I bring history from another app?',
    paragraphs: [
      'Import history lists the apps that it reads, and also takes a spreadsheet. A preview shows what would be added, changed and skipped before anything is saved.',
    ],
  },
  {
    icon: FileText,
    title: 'What can I give to a clinician?',
    paragraphs: [
      'Summary, in Stats, saves a PDF of the dates and substances that you choose. It has no titles or notes unless you include them.',
    ],
  },
  {
    icon: KeyRound,
    title: 'What if I forget my PIN or passphrase?',
    paragraphs: [
      'Nobody can reset either. Forgot PIN, on the lock screen, clears the PIN by deleting all data. You can then restore a backup.',
      'An encrypted backup doesn’t open without its passphrase. While you still have your journal, you can save a new backup.',
    ],
  },
  {
    icon: Sprout,
    title: 'Why did my sober streak reset?',
    paragraphs: [
      'The streak counts the days since your latest ingestion. To leave out a substance such as coffee, select it under Streak exclusions. A medication is added there when you first log it.',
      'Days before a start date, or marked as not logged, don’t count. Sober streak, in Settings, shows your past streaks.',
    ],
  },
  {
    icon: ChartSpline,
    title: 'Why is there no curve for an ingestion?',
    paragraphs: [
      'A curve needs the length of each phase for that substance and route. With only a total duration, the timeline shows a flat bar. With neither, it says “no timeline data”, and you can add your own duration on the substance’s page.',
    ],
  },
  {
    icon: FileExclamationPoint,
    title: 'What is an unreadable record?',
    paragraphs: [
      'A record that was damaged in the phone’s storage. The app skips it, counts it in Settings and opens the rest of your journal. Backups leave it out.',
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
