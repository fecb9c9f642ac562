import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui/feedback/Notice';
import { Screen } from '../../../ui/screen/Screen';
import { TopicCard, type Topic } from './TopicCard';

const TOPICS: readonly Topic[] = [
  {
    title: 'What the app stores',
    paragraphs: [
      'Your experiences, mood entries, custom substances, drafts and settings are kept in the app’s private storage on this phone. The app’s makers can’t see or recover them.',
      'They are left out of the phone’s cloud backups and of transfers to a new phone.',
    ],
  },
  {
    title: 'Network and permissions',
    paragraphs: [
      'The app makes no network requests and asks for no permissions. The substance reference is built in, so looking something up tells nobody.',
      'If this policy or Support opens in your browser, the browser contacts that website. Nothing from your journal is sent.',
    ],
  },
  {
    title: 'Imports, backups and exports',
    paragraphs: [
      'The app reads only the files that you pick, and saves a file only where you choose. If you choose a cloud drive, its provider receives the file.',
      'A backup is encrypted with your passphrase, unless you choose a plain one. The app doesn’t keep the passphrase.',
      'Anyone who has a plain backup or an export can read it. No backup or export contains your PIN.',
    ],
  },
  {
    title: 'App lock',
    paragraphs: [
      'The optional PIN guards the app’s screen. It doesn’t encrypt your journal, which relies on the phone’s own passcode and encryption.',
      'With or without a PIN, the app hides its content in the app switcher.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      'You can delete single entries, or everything with Delete all data in Settings. Deleting the app also deletes all its data. Files that you saved stay where you put them.',
    ],
  },
  {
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
