import Merge from 'lucide-react-native/icons/merge';
import { MergeConfirmationSheet } from '../../../components/customSubstance/MergeConfirmationPage';
import { listEntryMerges } from '../../../domain/substances/mergeSubstance';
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
