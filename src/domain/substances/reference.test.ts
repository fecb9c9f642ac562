import { getReferenceSubstance } from '../../../test/builders';
import releasedDoseBases from '../../../test/fixtures/reference/releasedDoseBases.json';
import { MAX_SUBSTANCE_NAME_LENGTH } from '../schemas/customSubstance';
import { INTERACTION_GROUPS, toGroupId } from '../schemas/interactionGroup';
import { referenceFileSchema } from '../schemas/reference';
import { REFERENCE } from './reference';
import { findRouteInfo, listReferenceRoutes } from './substance';

const { substances } = REFERENCE;
const ids = substances.map(({ id }) => id);
const routes = substances.flatMap((substance) =>
  substance.routes.map((routeInfo) => ({ name: substance.name, ...routeInfo })),
);

function findAliasOwners(alias) {
  return substances.filter(({ aliases }) => aliases.includes(alias)).map(({ name }) => name);
}

describe('the bundled file', () => {
  test('matches the schema and has no other fields', () => {
    expect(referenceFileSchema.parse(REFERENCE)).toEqual(REFERENCE);
  });

  test('keeps every released ID, with its dose basis', () => {
    const doseBases = Object.fromEntries(substances.map(({ id, doseBasis }) => [id, doseBasis]));
    expect(doseBases).toMatchObject(releasedDoseBases);
  });

  test('credits the PsychonautWiki contributors with the address of their license', () => {
    expect(REFERENCE.attribution.figureSources.psychonautwiki.credit).toMatch(
      /PsychonautWiki contributors.*creativecommons.org\/licenses\/by-sa\/4.0/,
    );
  });

  test('has no ATC code', () => {
    expect(JSON.stringify(REFERENCE)).not.toMatch(/\b[A-Z]\d\d[A-Z]{2}\d\d\b/);
  });

  test('has only names that an ingestion can store', () => {
    expect(substances.filter(({ name }) => name.length > MAX_SUBSTANCE_NAME_LENGTH)).toEqual([]);
  });

  test('has search terms only for classes that exist', () => {
    expect(substances.flatMap(({ classNames }) => classNames)).toEqual(
      expect.arrayContaining(Object.keys(REFERENCE.classSearchTerms)),
    );
  });

  test('has as parents and ingredients only entries that have neither themselves', () => {
    const plainIds = substances
      .filter(({ parentId, ingredientIds }) => parentId === null && ingredientIds.length === 0)
      .map(({ id }) => id);
    const linkedIds = substances.flatMap(
      ({ parentId, ingredientIds }) => parentId ?? ingredientIds,
    );
    expect(linkedIds.filter((id) => !plainIds.includes(id))).toEqual([]);
  });

  test('has route data for at least 275 substances', () => {
    expect(new Set(routes.map(({ name }) => name)).size).toBeGreaterThanOrEqual(275);
  });

  test('has unique IDs', () => {
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('has positive, ascending dose bands', () => {
    const invalidRoutes = routes.filter(
      ({ threshold, lightMin, commonMin, strongMin, heavy, lastBandMax }) =>
        [threshold, lightMin, commonMin, strongMin, heavy, lastBandMax]
          .filter((bound) => bound !== null)
          .some((bound, index, bounds) => bound <= 0 || bound < bounds[index - 1]),
    );
    expect(invalidRoutes).toEqual([]);
  });

  test('has 0 <= min <= max in every duration', () => {
    const invalidRoutes = routes.filter(({ onset, comeup, peak, offset, total, afterglow }) =>
      [onset, comeup, peak, offset, total, afterglow].some(
        (range) => range !== null && (range.min < 0 || range.min > range.max),
      ),
    );
    expect(invalidRoutes).toEqual([]);
  });

  test('has only known dose units, with the micro sign in µg', () => {
    expect(new Set(routes.map(({ doseUnit }) => doseUnit))).toEqual(
      new Set(['', '\u00b5g', 'mg', 'g', 'mL', 'seeds', 'mg/kg of body weight']),
    );
  });

  test('names only existing substances and groups in its interaction lists', () => {
    const knownIds = new Set([...ids, ...INTERACTION_GROUPS.map(toGroupId)]);
    const listedIds = [
      ...substances.map(({ interactions }) => interactions),
      ...Object.values(REFERENCE.groupInteractions),
    ].flatMap((lists) => Object.values(lists).flat());

    expect(listedIds.filter((id) => !knownIds.has(id))).toEqual([]);
  });
});

describe('corrections', () => {
  test.each(['opioids', '2c-x', 'maoi', 'datura-botany', 'amphetamine-disambiguation', 'cake'])(
    'exclude the page %s',
    (id) => {
      expect(ids).not.toContain(id);
    },
  );

  test.each(['Poppers', 'Changa'])('keep %s, which has no routes', (name) => {
    expect(getReferenceSubstance(name).routes).toEqual([]);
  });

  test('remove the aliases and classes of DMT from 1,3-Butanediol', () => {
    expect(getReferenceSubstance('1,3-Butanediol')).toMatchObject({
      aliases: [],
      className: null,
      groups: [],
    });
  });

  test.each([
    ['Tizanidine', 'oral', 'commonMin'],
    ['Meclofenoxate', 'oral', 'heavy'],
    ['HXE', 'insufflated', 'lightMin'],
    ['Gaboxadol', 'oral', 'total'],
    ['Blue Lotus', 'oral', 'onset'],
    ['THJ-2201', 'smoked', 'offset'],
    ['Nicotine', 'oral', 'total'],
  ])('remove the wrong figure of %s, %s %s', (name, route, field) => {
    expect(findRouteInfo(getReferenceSubstance(name), route)[field]).toBeNull();
  });

  test.each([
    ['Cannabis', 'THC'],
    ['Psilocybin mushrooms', 'psilocybin'],
    ['Alcohol', 'ethanol'],
  ])('state that the bands of %s measure %s', (name, expected) => {
    expect(getReferenceSubstance(name).doseBasis).toBe(expected);
  });

  test.each([
    ['Nutmeg', 'myristicin'],
    ['Peyote', 'mescaline'],
    ['San Pedro', 'mescaline'],
    ['Cactus', 'mescaline'],
    ['Buttons', 'mescaline'],
    ['Iboga', 'ibogaine'],
    ['Coca', 'cocaine'],
    ['Concerta', 'methylphenidate'],
    ['Equasym XL', 'methylphenidate'],
    ['OxyContin', 'oxycodone'],
    ['Zohydro ER', 'hydrocodone'],
    ['Adderall XR', 'amphetamine'],
    ['Xanax XR', 'alprazolam'],
    ['Butrans', 'buprenorphine'],
    ['Focalin XR', 'dexmethylphenidate'],
  ])('move %s from %s to an entry without routes', (alias, parentId) => {
    const owners = substances.filter(({ name, aliases }) => [name, ...aliases].includes(alias));
    expect(owners).toMatchObject([{ parentId, routes: [] }]);
  });

  test.each(['Sudafed', 'NyQuil', 'Spice', 'Fish oil'])(
    'keep %s, whose content varies, out of the aliases that import applies',
    (term) => {
      expect(findAliasOwners(term)).toEqual([]);
    },
  );

  test('give "Shrooms" to Psilocybin mushrooms alone', () => {
    expect(findAliasOwners('Shrooms')).toEqual(['Psilocybin mushrooms']);
  });

  test('remove the name of creatine from SAM-e', () => {
    expect(getReferenceSubstance('SAM-e').aliases).toEqual(['S-Adenosyl Methionine']);
  });

  test('take the total of phenobarbital from dose.wiki', () => {
    expect(findRouteInfo(getReferenceSubstance('Phenobarbital'), 'oral')).toMatchObject({
      total: { min: 13, max: 48, unit: 'hours' },
      durationSource: 'dosewiki',
    });
  });

  test('take the bands of zolpidem from dose.wiki', () => {
    expect(findRouteInfo(getReferenceSubstance('Zolpidem'), 'oral')).toMatchObject({
      commonMin: 5,
      heavy: 20,
      doseSource: 'dosewiki',
    });
  });
});

describe('medicines', () => {
  const medicines = substances.filter(({ isMedicine }) => isMedicine);

  test('all have a class', () => {
    expect(medicines.filter(({ className }) => className === null)).toEqual([]);
  });

  test('have no dose bands, except in the entries of PsychonautWiki', () => {
    const addedRoutes = medicines
      .filter(({ id }) => !(id in releasedDoseBases))
      .flatMap((medicine) => medicine.routes);
    expect(addedRoutes.filter(({ doseSource }) => doseSource !== null)).toEqual([]);
  });

  test.each([
    ['Sertraline', 'ssri'],
    ['Venlafaxine', 'snri'],
    ['Linezolid', 'maoi'],
    ['Amitriptyline', 'tricyclic'],
    ['Lithium', 'lithium'],
    ['Olanzapine', 'antipsychotic'],
    ['Hydroxyzine', 'antihistamine'],
    ['Oxazepam', 'benzodiazepine'],
    ['Butalbital + Acetaminophen + Caffeine', 'barbiturate'],
    ['Tilidine + Naloxone', 'opioid'],
  ])('put %s in the group %s', (name, group) => {
    expect(getReferenceSubstance(name).groups).toContain(group);
  });

  test('leave an antihistamine that hardly sedates without a group', () => {
    expect(getReferenceSubstance('Loratadine').groups).toEqual([]);
  });
});

test.each([
  ['Ketamine', ['insufflated', 'oral', 'intramuscular']],
  ['Cocaine', ['insufflated', 'oral', 'smoked', 'intravenous']],
  ['Poppers', ['inhaled']],
  ['Cannabis', ['smoked', 'inhaled', 'oral', 'sublingual']],
  ['LSD', ['sublingual', 'oral']],
  ['Insulin glargine', ['subcutaneous']],
])('the routes of %s are, in order, %j', (name, expected) => {
  expect(listReferenceRoutes(getReferenceSubstance(name))).toEqual(expected);
});
