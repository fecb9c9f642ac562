import Repeat from 'lucide-react-native/icons/repeat';
import { USAGE_TYPE_LABELS } from '../../../components/usageType/UsageTypeOptions';
import { resolveSubstanceName } from '../../../domain/journal/substanceIdentity';
import {
  FREQUENT_USE_DAY_COUNT,
  listFrequentSubstances,
  planUsageType,
} from '../../../domain/substances/usageType';
import type { PromptSource } from './prompt';

const ROUTINE_USAGE_TYPES = ['everyday', 'medication'] as const;

export const listUsageTypePrompts: PromptSource = (history) =>
  listFrequentSubstances(history).map(({ substanceKey, dayCount }) => {
    const name = resolveSubstanceName(history, substanceKey);
    return {
      id: `usageType ${substanceKey}`,
      icon: Repeat,
      title: `Put ${name} in the daily log?`,
      message: `Logged on ${dayCount} of the last ${FREQUENT_USE_DAY_COUNT} days. New quick entries would share one row a day. Medication is also excluded from the streak.`,
      answers: ROUTINE_USAGE_TYPES.map((usageType) => ({
        label: USAGE_TYPE_LABELS[usageType],
        planChange: (journal) => planUsageType(journal, substanceKey, usageType),
        toastMessage: `${name} goes into the daily log`,
      })),
    };
  });
