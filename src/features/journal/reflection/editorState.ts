interface EditorState {
  text: string;
  /** The end of the selection. */
  cursorIndex: number;
  /** True from a programmatic cursor move until the input's next event. */
  isCursorControlled: boolean;
  /** The state before the last insertion, which the system cannot undo. Null after typing. */
  undoState: EditorState | null;
}

type EditorAction =
  | { type: 'changeText'; text: string }
  | { type: 'moveCursor'; cursorIndex: number }
  | { type: 'insertParagraphs'; paragraphs: string[] }
  | { type: 'undoInsertion' };

export function createEditorState(text: string): EditorState {
  return { text, cursorIndex: text.length, isCursorControlled: true, undoState: null };
}

/** Puts a blank line above each paragraph, and the cursor below the last. Selected text is kept. */
function insertParagraphs(state: EditorState, paragraphs: string[]): EditorState {
  const { text, cursorIndex } = state;
  const precedingText = text.slice(0, cursorIndex).trimEnd();
  const parts = precedingText === '' ? paragraphs : [precedingText, ...paragraphs];
  const textToCursor = `${parts.join('\n\n')}\n`;
  return {
    text: textToCursor + text.slice(cursorIndex),
    cursorIndex: textToCursor.length,
    isCursorControlled: true,
    undoState: { ...state, isCursorControlled: true },
  };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'changeText':
      return { ...state, text: action.text, isCursorControlled: false, undoState: null };
    case 'moveCursor':
      return { ...state, cursorIndex: action.cursorIndex, isCursorControlled: false };
    case 'insertParagraphs':
      return insertParagraphs(state, action.paragraphs);
    case 'undoInsertion':
      return state.undoState ?? state;
  }
}
