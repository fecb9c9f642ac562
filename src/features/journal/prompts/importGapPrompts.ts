import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { getSoberStreak, planGapStatus } from '../../../domain/streak/soberStreak';
import { describeImportGap, GAP_QUESTION, GAP_STATUS_MESSAGES } from '../../../locale/streakLabels';
import type { PromptSource } from './prompt';

export const listImportGapPrompts: PromptSource = (history, formatter) =>
  getSoberStreak(history)
    .gaps.filter(({ reason }) => reason === 'afterImport')
    .map((gap) => ({
      id: `importGap ${gap.startDate}`,
      icon: CalendarOff,
      title: GAP_QUESTION,
      message: describeImportGap(gap, formatter),
      answers: [
        {
          label: 'Not logged',
          planChange: (journal) => planGapStatus(journal, gap, 'notLogged'),
          toastMessage: GAP_STATUS_MESSAGES.notLogged,
        },
        {
          label: 'Sober',
          planChange: (journal) => planGapStatus(journal, gap, 'sober'),
          toastMessage: GAP_STATUS_MESSAGES.sober,
        },
      ],
    }));
