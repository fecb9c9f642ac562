import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { JournalHistory } from '../../../domain/journal/history';
import type { JournalChange } from '../../../domain/journal/journal';
import type { JournalSnapshot } from '../../../domain/journal/snapshot';
import type { Formatter } from '../../../locale/formatter';
import type { StackParamList } from '../../../navigation/routes';

export interface PromptAnswer {
  label: string;
  /** Stored in the commit that records the answer. */
  planChange?: (journal: JournalSnapshot) => JournalChange;
  /** Shown in a toast with Undo, which also brings the prompt back. */
  toastMessage?: string;
  /** Opened once the answer is stored. */
  sheet?: ReactElement;
  /** Called once the answer is stored. */
  openScreen?: (navigation: NativeStackNavigationProp<StackParamList>) => void;
}

/** A question that Journal asks once. */
export interface Prompt {
  /** Stored in `settings.answeredPrompts`: a kind and its subject, separated by a space. */
  id: string;
  icon: LucideIcon;
  title: string;
  message: string;
  /** One or two. Dismissing the prompt is always possible, and changes nothing else. */
  answers: readonly PromptAnswer[];
}

/** Lists the prompts that apply, answered or not. It runs after each save, so it must be cheap. */
export type PromptSource = (history: JournalHistory, formatter: Formatter) => Prompt[];
