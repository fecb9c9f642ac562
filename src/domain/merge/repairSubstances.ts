import { groupBy } from '../../lib/arrays/groupBy';
import { foldLetters } from '../../lib/text/foldText';
import { appendOrdinal } from '../../lib/text/transformText';
import type { Journal } from '../journal/journal';
import { MAX_SUBSTANCE_NAME_LENGTH, type CustomSubstance } from '../schemas/customSubstance';
import { replaceSubstanceInSettings } from '../substances/deleteSubstance';
import { getSubstanceKey } from '../substances/substance';
import { filterRecordsBySubstance } from '../substances/substanceUsage';
import type { Copies } from './journalCopy';

/** Keeps `substance`, which one copy has deleted, if an entry of the other still needs it. */
function resolveDeletedSubstance(
  journal: Journal,
  substance: CustomSubstance,
  { stored, incoming }: Copies,
): Journal {
  const key = getSubstanceKey(substance);
  const otherPreferences = journal.substancePreferences.filter(({ id }) => id !== key);
  if (Object.values(filterRecordsBySubstance(journal, key)).flat().length === 0) {
    const settings = replaceSubstanceInSettings(journal.settings, substance, null);
    return { ...journal, substancePreferences: otherPreferences, settings };
  }
  const preference = [stored, incoming]
    .flatMap((copy) => copy.journal.substancePreferences)
    .find(({ id }) => id === key);
  return {
    ...journal,
    customSubstances: [...journal.customSubstances, substance],
    substancePreferences: otherPreferences.concat(preference ?? []),
  };
}

/** An incoming substance gets a suffix if a stored one has its name: `Blend 2`. */
function assignDistinctNames(
  substances: readonly CustomSubstance[],
  storedSubstances: ReadonlySet<CustomSubstance>,
): CustomSubstance[] {
  const substancesByName = groupBy(substances, ({ name }) => foldLetters(name));
  return substances.map((substance) => {
    const isNameInUse = (name: string): boolean =>
      substancesByName.get(foldLetters(name))?.some((other) => other !== substance) ?? false;
    let { name } = substance;
    for (let ordinal = 2; !storedSubstances.has(substance) && isNameInUse(name); ordinal++) {
      name = appendOrdinal(substance.name, ordinal, MAX_SUBSTANCE_NAME_LENGTH);
    }
    return name === substance.name ? substance : { ...substance, name };
  });
}

/** Returns `journal` with every custom substance that it names, each under a name of its own. */
export function repairSubstances(journal: Journal, copies: Copies): Journal {
  const storedSubstances = copies.stored.journal.customSubstances;
  const deletedSubstances = new Map(
    [...copies.incoming.journal.customSubstances, ...storedSubstances].map((item) => [
      item.id,
      item,
    ]),
  );
  journal.customSubstances.forEach(({ id }) => deletedSubstances.delete(id));
  const repairedJournal = [...deletedSubstances.values()].reduce(
    (result, substance) => resolveDeletedSubstance(result, substance, copies),
    journal,
  );
  return {
    ...repairedJournal,
    customSubstances: assignDistinctNames(
      repairedJournal.customSubstances,
      new Set(storedSubstances),
    ),
  };
}
