import { SUBSTANCE_GROUP_LABELS } from '../../domain/combinations/groups';
import { SUBSTANCE_GROUPS, type SubstanceGroup } from '../../domain/schemas/customSubstance';

/** Few people know the group of their prescription. */
const GROUP_EXAMPLES: Record<SubstanceGroup, string> = {
  ssri: 'Sertraline, fluoxetine, escitalopram',
  snri: 'Venlafaxine, duloxetine',
  maoi: 'Moclobemide, phenelzine',
  tricyclic: 'Amitriptyline, clomipramine',
  lithium: 'Lithium carbonate, lithium citrate',
  antipsychotic: 'Olanzapine, aripiprazole',
  antihistamine: 'Doxylamine, hydroxyzine',
  benzodiazepine: 'Oxazepam, bromazolam',
  gabapentinoid: 'Pregabalin, gabapentin',
  opioid: 'Tilidine, nitazenes',
  depressant: 'Zaleplon, xylazine',
  stimulant: 'Dexmethylphenidate, khat',
  dissociative: 'Esketamine, tiletamine',
  psychedelic: 'Analogs of LSD or psilocin',
};

export const GROUP_OPTIONS = [
  { value: null, label: 'None' },
  ...SUBSTANCE_GROUPS.map((group) => ({
    value: group,
    label: SUBSTANCE_GROUP_LABELS[group],
    description: GROUP_EXAMPLES[group],
  })),
];
