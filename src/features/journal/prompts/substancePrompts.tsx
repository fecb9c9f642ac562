import Merge from 'lucide-react-native/icons/merge';
import Repeat from 'lucide-react-native/icons/repeat';
import { MergeConfirmationSheet } from '../../../components/customSubstance/MergeConfirmationPage';
import { resolveSubstanceName } from '../../../domain/journal/substanceIdentity';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import type { UsageType } from '../../../domain/schemas/usageType';
import { listEntryMerges } from '../../../domain/substances/mergeSubstance';
import {
  FREQUENT_USE_DAY_COUNT,
  listFrequentSubstances,
  planUsageType,
} from '../../../domain/substances/usageType';
import type { PromptSource } from './prompt';

export const listMergePrompts: PromptSource = ({ customSubstances }) =>
  listEntryMerges(customSubstances).map(({ source, target }) => ({
    id: `merge ${source.id}`,
    icon: Merge,
    title: `“${source.name}” is in the reference${source.name === target.name ? '' : ` as ${target.name}`}`,
    message: 'Merge your custom substance into it? Name, history and settings stay.',
    answers: [
      { label: 'No', toastMessage: 'Kept as a custom substance' },
      { label: 'Review', sheet: <MergeConfirmationSheet source={source} target={target} /> },
    ],
  }));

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
