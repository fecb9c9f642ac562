import { buildExperience, buildIngestion, buildSnapshot } from '../../../test/builders';
import { listBrandPreferences } from './brandNames';

function listKeptNames(substanceName, journal) {
  const ingestion = buildIngestion({ substance: 'Amphetamine', substanceName });
  return listBrandPreferences(buildSnapshot(journal), [ingestion, ingestion]).map(
    ({ name }) => name,
  );
}

test('the first dose keeps the brand under which it is logged', () => {
  expect(listKeptNames('Adderall')).toEqual(['Adderall']);
});

test('a street name is not kept', () => {
  expect(listKeptNames('Speed')).toEqual([]);
});

test('an entry with ingestions is not renamed', () => {
  const experiences = [buildExperience({ ingestions: [{ substance: 'Amphetamine' }] })];
  expect(listKeptNames('Adderall', { experiences })).toEqual([]);
});

test('an own name is not replaced', () => {
  const substancePreferences = [
    { id: 'reference:amphetamine', name: 'Focus pill', color: 'red', customUnits: [] },
  ];
  expect(listKeptNames('Adderall', { substancePreferences })).toEqual([]);
});
