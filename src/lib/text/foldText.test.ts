import { foldText } from './foldText';

test.each([
  ['case', 'MDMA', 'mdma'],
  ['spaces and punctuation', ' 1,4 – Butanediol ', '14butanediol'],
  ['a typographic apostrophe', 'Seer’s sage', 'seerssage'],
  ['accents', 'Yagé', 'yage'],
  ['a Greek capital alpha', '\u0391MT', 'amt'],
  ['a Greek small beta', 'βk-2C-B', 'bk2cb'],
  ['a delta', 'Δ-8', 'delta8'],
  ['full-width letters', 'ＬＳＤ', 'lsd'],
  ['Cyrillic case', 'Ноопепт', 'ноопепт'],
])('folds %s', (_description, text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('keeps the marks of a script in which they change the word', () => {
  expect(foldText('กระท่อม')).toBe('กระท่อม');
});
