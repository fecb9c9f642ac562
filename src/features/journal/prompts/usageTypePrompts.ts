import Repeat from 'lucide-react-native/icons/repeat';
import { resolveSubstanceName } from '../../../domain/journal/substanceIdentity';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import type { UsageType } from '../../../domain/schemas/usageType';
import {
  FREQUENT_USE_DAY_COUNT,
  listFrequentSubstances,
  planUsageType,
} from '../../../domain/substances/usageType';
import type { PromptSource } from './prompt';

function listOfferedTypes(substanceKey: SubstanceKey): UsageType[] {
  return substanceKey === 'reference:alcohol' ? ['everyday'] : ['everyday', 'medication'];
}

export const listUsageTypePrompts: PromptSource = (history) =>
  listFrequentSubstances(history).map(({ substanceKey, dayCount }) => {
    const name = resolveSubstanceName(history, substanceKey);
    return {
      id: `usageType ${substanceKey}`,
      icon: Repeat,
      title: `Put ${name} in the daily log?`,
      message: `Logged on ${dayCount} of the last ${FREQUENT_USE_DAY_COUNT} days. New doses would share one row a day.`,
      answers: listOfferedTypes(substanceKey).map((usageType) => ({
        label: usageType === 'medication' ? 'As medication' : 'As everyday use',
        planChange: (journal) => planUsageType(journal, substanceKey, usageType),
        toastMessage:
          usageType === 'medication'
            ? `${name} is medication, excluded from the streak`
            : `${name} goes into the daily log`,
      })),
    };
  });
