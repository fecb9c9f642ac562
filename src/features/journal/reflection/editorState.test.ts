import { createEditorState, reduceEditorState } from './editorState';

const INSERTION = { type: 'insertParagraphs', paragraphs: ['T+0:45'] };

function insertAt(text, cursorIndex) {
  const actions = [{ type: 'moveCursor', cursorIndex }, INSERTION];
  return actions.reduce(reduceEditorState, createEditorState(text));
}

test.each([
  ['into empty text', '', 0, 'T+0:45\n'],
  ['at the start of a line', 'One\nTwo', 4, 'One\n\nT+0:45\nTwo'],
  ['inside a line', 'One two', 4, 'One\n\nT+0:45\ntwo'],
])('inserts a paragraph %s', (_, text, cursorIndex, expectedText) => {
  expect(insertAt(text, cursorIndex).text).toBe(expectedText);
});

test('inserts at the end until the cursor has moved', () => {
  expect(reduceEditorState(createEditorState('One'), INSERTION).text).toBe('One\n\nT+0:45\n');
});

test('moves the cursor below the inserted paragraph', () => {
  expect(insertAt('One\nTwo', 4)).toMatchObject({ cursorIndex: 12, isCursorControlled: true });
});

test('stops controlling the cursor at the next keystroke', () => {
  const state = reduceEditorState(insertAt('', 0), { type: 'changeText', text: 'T+0:45\nW' });
  expect(state.isCursorControlled).toBe(false);
});

test('inserts beyond 10,000 characters', () => {
  expect(insertAt('x'.repeat(10_000), 0).text).toHaveLength(10_007);
});

test('undoes an insertion', () => {
  expect(reduceEditorState(insertAt('One two', 4), { type: 'undoInsertion' })).toMatchObject({
    text: 'One two',
    cursorIndex: 4,
  });
});

test('does not undo an insertion after typing', () => {
  const actions = [{ type: 'changeText', text: 'T+0:45\nWarm' }, { type: 'undoInsertion' }];
  expect(actions.reduce(reduceEditorState, insertAt('', 0)).text).toBe('T+0:45\nWarm');
});
