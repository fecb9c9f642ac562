import ChevronDown from 'lucide-react-native/icons/chevron-down';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import ListClock from 'lucide-react-native/icons/list-clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useReducer,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, type TextInputInstance } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { findExperience } from '../../../domain/journal/snapshot';
import { MAX_NOTE_LENGTH } from '../../../domain/schemas/fields';
import { getExperienceTitle } from '../../../locale/experienceTitle';
import type { StackScreenProps } from '../../../navigation/routes';
import { getReflectionDraft } from '../../../state/reflectionActions';
import { useFormatter, useStore, useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { Chip } from '../../../ui/controls/Chip';
import { IconButton } from '../../../ui/controls/IconButton';
import { FieldError } from '../../../ui/fields/FieldError';
import { TextInput } from '../../../ui/fields/TextInput';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { KeyboardInsetView } from '../../../ui/screen/KeyboardInsetView';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { createEditorState, reduceEditorState } from './editorState';
import { TimelinePanel } from './TimelinePanel';
import { formatEvent, listTimelineEvents, type TimelineEvent } from './timelineText';
import { useReflectionDraft } from './useReflectionDraft';

const MIN_COUNTED_LENGTH = 0.9 * MAX_NOTE_LENGTH;

/** iOS has no key that closes the keyboard of a multiline input. */
function HideKeyboardButton(): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    isKeyboardVisible && (
      <IconButton icon={KeyboardOff} label="Hide keyboard" onPress={Keyboard.dismiss} />
    )
  );
}

function LengthCounter({ length }: { length: number }): ReactNode {
  const { formatInteger } = useFormatter();
  const isTooLong = length > MAX_NOTE_LENGTH;
  return (
    <Text variant="footnote" color={isTooLong ? 'danger' : 'secondaryText'} align="right" isTabular>
      {isTooLong && 'Too long: '}
      {formatInteger(length)} of {formatInteger(MAX_NOTE_LENGTH)} characters
    </Text>
  );
}

export function ReflectionScreen({ navigation, route }: StackScreenProps<'Reflection'>): ReactNode {
  const { experienceId } = route.params;
  const store = useStore();
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const experience = useStoreState(({ journal }) => findExperience(journal, experienceId));
  const events = useMemo(() => (experience ? listTimelineEvents(experience) : []), [experience]);

  const [initialDraft] = useState(() => getReflectionDraft(store, experienceId));
  const initialNotes = initialDraft.edited.notes;
  const [editor, dispatch] = useReducer(reduceEditorState, initialNotes, createEditorState);
  const [isTimelineOpen, setIsTimelineOpen] = useState(initialNotes === '');
  const inputRef = useRef<TextInputInstance>(null);
  const notes = editor.text.trim();
  const { saveNotes, isPending, errorMessage } = useReflectionDraft({
    ...initialDraft,
    edited: { notes },
  });

  const title = experience ? getExperienceTitle(experience, catalog, formatter) : 'Notes';
  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: () => <HideKeyboardButton /> });
  }, [navigation, title]);

  const insertEvents = useCallback(
    (insertedEvents: readonly TimelineEvent[]) => {
      const paragraphs = insertedEvents.map((event) => formatEvent(event, catalog, formatter));
      dispatch({ type: 'insertParagraphs', paragraphs });
      inputRef.current?.focus();
    },
    [catalog, formatter],
  );

  function insertAllEvents(): void {
    insertEvents(events);
    setIsTimelineOpen(false);
  }

  const cursor = { start: editor.cursorIndex, end: editor.cursorIndex };
  return (
    <KeyboardInsetView minInset={insets.bottom}>
      {/* It has no `maxLength`, which would silently truncate pasted or dictated text. */}
      <TextInput
        ref={inputRef}
        label="Notes"
        placeholder="Where you were, what it felt like, and what you want to remember"
        multiline
        autoFocus
        value={editor.text}
        // A selection that is always controlled makes the cursor jump during fast typing.
        selection={editor.isCursorControlled ? cursor : undefined}
        onChangeText={(text) => dispatch({ type: 'changeText', text })}
        onSelectionChange={({ nativeEvent }) =>
          dispatch({ type: 'moveCursor', cursorIndex: nativeEvent.selection.end })
        }
        style={styles.input}
      />
      {isTimelineOpen && experience && <TimelinePanel events={events} onInsert={insertEvents} />}
      <Column gap="sm" style={styles.footer}>
        {errorMessage !== null && <FieldError message={errorMessage} />}
        {notes.length >= MIN_COUNTED_LENGTH && <LengthCounter length={notes.length} />}
        {experience === undefined ? (
          <FieldError message="This experience has been deleted, so this can’t be saved. You can still copy it." />
        ) : (
          <Row gap="sm" canWrap>
            <Chip
              label="Timeline"
              accessibilityLabel={isTimelineOpen ? 'Hide timeline' : 'Show timeline'}
              leading={<Icon icon={isTimelineOpen ? ChevronDown : ListClock} size={16} />}
              onPress={() => setIsTimelineOpen(!isTimelineOpen)}
            />
            {editor.undoState === null ? (
              isTimelineOpen && <Chip label="Insert all" onPress={insertAllEvents} />
            ) : (
              <Chip
                label="Undo"
                accessibilityLabel="Undo insertion"
                leading={<Icon icon={Undo2} size={16} />}
                onPress={() => dispatch({ type: 'undoInsertion' })}
              />
            )}
            <Column style={styles.saveButton}>
              <Button label="Save" isPending={isPending} onPress={() => saveNotes(experience)} />
            </Column>
          </Row>
        )}
      </Column>
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingTop: SPACING.sm,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  saveButton: { flexGrow: 1, maxWidth: 140, marginLeft: 'auto' },
});
