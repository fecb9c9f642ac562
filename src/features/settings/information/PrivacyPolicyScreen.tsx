import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui/feedback/Notice';
import { Screen } from '../../../ui/screen/Screen';
import { TopicCard, type Topic } from './TopicCard';

const TOPICS: readonly Topic[] = [
  {
    icon: Smartphone,
    title: 'What the app stores',
    paragraphs: [
      'Your journal, goals, pinned entries, custom substances, drafts and settings are kept in the app’s private storage on this phone. The app’s makers can’t see or recover them.',
      'They are left out of the phone’s cloud backups and of transfers to a new phone.',
    ],
  },
  {
    icon: WifiOff,
    title: 'Network and permissions',
    paragraphs: [
      'The app makes no network requests and asks for no permissions. The substance reference is built in, so looking something up tells nobody.',
      'If this policy or Support opens in your browser, the browser contacts that website. Nothing from your journal is sent.',
    ],
  },
  {
    icon: FileText,
    title: 'Imports, backups and exports',
    paragraphs: [
      'The app reads only the files that you pick, and saves a file only where you choose. If you choose a cloud drive, its provider receives the file.',
      'A backup is encrypted with your passphrase, unless you choose a plain one. The app doesn’t keep the passphrase.',
      'Anyone who has a plain backup, a PDF summary, a CSV file or a text file can read it. No file contains your PIN.',
    ],
  },
  {
    icon: Lock,
    title: 'App lock',
    paragraphs: [
      'The optional PIN guards the app’s screen. It doesn’t encrypt your journal, which relies on the phone’s own passcode and encryption.',
      'With or without a PIN, the app hides its content in the app switcher.',
    ],
  },
  {
    icon: Trash,
    title: 'Deleting your data',
    paragraphs: [
      'You can delete single entries, or everything with Delete all data in Settings. Deleting the app also deletes all its data. Files that you saved stay where you put them.',
      'So that an older backup or an import doesn’t bring a deleted entry back, the app and later backups keep a marker for it. It can hold the entry’s date or time, but no substance, amount, mood or text.',
      'A substance keeps its color and settings after you delete its entries. Only Delete all data overwrites what it removes.',
    ],
  },
  {
    icon: Eye,
    title: 'Outside the app’s control',
    paragraphs: [
      'Screenshots, text that you copy, and what your keyboard or an accessibility service reads are handled by the phone and those apps.',
    ],
  },
];

export function PrivacyPolicyScreen(): ReactNode {
  return (
    <Screen>
      <Notice
        tone="accent"
        icon={ShieldCheck}
        title="The app collects nothing"
        message="It has no account, server, analytics, ads or tracking."
      />
      {TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}
