import Archive from 'lucide-react-native/icons/archive';
import { getReminderId, isBackupReminderDue } from './backupReminder';
import type { PromptSource } from './prompt';

export const listBackupPrompts: PromptSource = (history, { formatDate }) => {
  if (!isBackupReminderDue(history)) {
    return [];
  }
  const { settings, today } = history;
  const backupDate = settings.lastBackupAt?.slice(0, 10);
  return [
    {
      id: getReminderId(today),
      icon: Archive,
      title: backupDate
        ? `No backup since ${formatDate(backupDate, 'noBreakMonthDayYear')}`
        : 'No backup yet',
      message: `Your ${backupDate ? 'newer entries are' : 'journal is'} only on this phone.`,
      answers: [{ label: 'Back up', openScreen: (navigation) => navigation.navigate('Backup') }],
    },
  ];
};
