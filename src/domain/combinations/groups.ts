import type { SubstanceGroup } from '../schemas/customSubstance';
import type { InteractionGroup } from '../schemas/interactionGroup';

/** For choosing and showing the group of a custom substance. */
export const SUBSTANCE_GROUP_LABELS: Record<SubstanceGroup, string> = {
  ssri: 'SSRI',
  snri: 'SNRI',
  maoi: 'MAOI',
  tricyclic: 'Tricyclic antidepressant',
  lithium: 'Lithium',
  antipsychotic: 'Antipsychotic',
  antihistamine: 'Sedating antihistamine',
  benzodiazepine: 'Benzodiazepine',
  gabapentinoid: 'Gabapentinoid',
  opioid: 'Opioid',
  depressant: 'Depressant',
  stimulant: 'Stimulant',
  dissociative: 'Dissociative',
  psychedelic: 'Psychedelic',
};

/** Spelled as in the dataset's lists: the reference build resolves their labels through these. */
export const INTERACTION_GROUP_LABELS: Record<InteractionGroup, string> = {
  '25x-nboh': '25x-NBOH',
  '25x-nbome': '25x-NBOMe',
  '2c-t-x': '2C-T-x',
  '2c-x': '2C-x',
  '5-meo-xxt': '5-MeO-xxT',
  'aldh2-inhibitor': 'ALDH2 inhibitors',
  amphetamine: 'Amphetamines',
  antidepressant: 'Antidepressants',
  antihistamine: 'Antihistamines',
  antipsychotic: 'Antipsychotics',
  barbiturate: 'Barbiturates',
  benzodiazepine: 'Benzodiazepines',
  cholinergic: 'Cholinergics',
  'cyp2c19-substrate': 'CYP2C19 substrates',
  deliriant: 'Deliriants',
  depressant: 'Depressants',
  dissociative: 'Dissociatives',
  dox: 'DOx',
  gabapentinoid: 'Gabapentinoids',
  hepatotoxic: 'Hepatotoxic drugs',
  'hormonal-birth-control': 'Hormonal birth control',
  lithium: 'Lithium',
  maoi: 'MAOIs',
  opioid: 'Opioids',
  'protease-inhibitor': 'Protease inhibitors',
  psychedelic: 'Psychedelics',
  sedative: 'Sedatives',
  serotonergic: 'Serotonergic medicines',
  'serotonin-releaser': 'Serotonin releasers',
  snri: 'SNRIs',
  ssri: 'SSRIs',
  stimulant: 'Stimulants',
  tricyclic: 'Tricyclic antidepressants',
};

/** For a group, all the broader groups that contain it. */
const SUPERGROUPS: Partial<Record<InteractionGroup, InteractionGroup[]>> = {
  antihistamine: ['sedative'],
  antipsychotic: ['sedative'],
  barbiturate: ['depressant', 'sedative'],
  benzodiazepine: ['depressant', 'sedative'],
  depressant: ['sedative'],
  gabapentinoid: ['depressant', 'sedative'],
  lithium: ['serotonergic'],
  maoi: ['antidepressant', 'serotonergic'],
  opioid: ['depressant', 'sedative'],
  snri: ['antidepressant', 'serotonergic'],
  ssri: ['antidepressant', 'serotonergic'],
  tricyclic: ['antidepressant', 'sedative', 'serotonergic'],
};

/** Returns `groups`, then the broader groups that contain them. */
export function expandGroups(groups: readonly InteractionGroup[]): InteractionGroup[] {
  return [...new Set([...groups, ...groups.flatMap((group) => SUPERGROUPS[group] ?? [])])];
}
