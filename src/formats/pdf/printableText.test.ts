import { REFERENCE } from '../../domain/substances/reference';
import { isPrintable, toPrintableText } from './printableText';

test('can print every name in the reference', () => {
  expect(REFERENCE.substances.map(({ name }) => name).filter((name) => !isPrintable(name))).toEqual(
    [],
  );
});

test('can print both code points of the micro sign', () => {
  expect(isPrintable('\u00B5g \u03BCg')).toBe(true);
});

test.each(['葛根湯', 'حشيشة', 'กระท่อม', 'Calm 😀'])('cannot print %s', (text) => {
  expect(isPrintable(text)).toBe(false);
});

test('marks a passage of several unprintable words once', () => {
  expect(toPrintableText('Tea: حشيشة الهر, 2 cups')).toBe('Tea: […], 2 cups');
});

test('joins a letter and its combining accent', () => {
  expect(toPrintableText('rose\u0301')).toBe('ros\u00E9');
});

test('drops invisible characters', () => {
  expect(toPrintableText('\u200ECalm ❤\uFE0F')).toBe('Calm ❤');
});

test('turns a tab into a space, and a Windows line break into a newline', () => {
  expect(toPrintableText('a\tb\r\nc')).toBe('a b\nc');
});
