import { joinParagraphs, removeWrittenName } from '../import/importText';
import { getText, hasSameContent, isTextItem, type Item, type TextItem } from '../revisions/items';
import { getTextRevision, listPrefixRevisions } from '../revisions/revisionLogs';
import { MAX_NOTE_LENGTH } from '../schemas/fields';
import { combinePreferences } from '../substances/combinePreferences';
import { CONFLICT, KEPT, type ItemPair, type Outcome } from './comparison';

interface CompletePair<Value extends Item> extends ItemPair {
  stored: Value;
  incoming: Value;
}

function replaceText(item: TextItem, text: string): TextItem {
  switch (item.kind) {
    case 'notes':
      return { ...item, value: text };
    case 'timedNote':
      return { ...item, value: { ...item.value, text } };
    case 'ingestion':
      return { ...item, value: { ...item.value, note: text } };
  }
}

/** Returns `item` with `text`, or undefined if that is too long. A written name stays last. */
function createCombinedItem(item: TextItem, text: string): TextItem | undefined {
  const note = item.kind === 'ingestion' ? item.value.note : '';
  const fullText = joinParagraphs([text, note.slice(removeWrittenName(note).length).trim()]);
  return fullText.length > MAX_NOTE_LENGTH ? undefined : replaceText(item, fullText);
}

/** Returns what follows the longest beginning of `text` that is one of `revisions`. */
function findAppendedText(text: string, revisions: readonly string[]): string | undefined {
  const wordEnds = [...text.matchAll(/^|\s+/g)].map(({ index }) => index);
  const knownIndex = listPrefixRevisions(text, wordEnds).findLastIndex((revision) =>
    revisions.includes(revision),
  );
  return knownIndex === -1 ? undefined : text.slice(wordEnds[knownIndex]).trim();
}

function combineTexts(pair: CompletePair<TextItem>, storedRevisions: readonly string[]): Outcome {
  const { stored, incoming, incomingLog } = pair;
  const isIncomingUnedited = incomingLog === undefined || incomingLog.revisions.length === 1;
  // In an unedited second import of an entry, only the note can be new.
  const isSecondImport = pair.isDuplicate && isIncomingUnedited;
  if (!isSecondImport && !hasSameContent(replaceText(stored, ''), replaceText(incoming, ''))) {
    return CONFLICT;
  }
  const storedText = getText(stored);
  const incomingText = getText(incoming);
  if (isIncomingUnedited && storedText.includes(incomingText)) {
    return KEPT;
  }

  // Adding text is safe only if it cannot be text that the user has removed.
  const hasAllRevisions =
    storedText === '' || pair.storedExperience?.version1UpdatedAt === undefined;
  const isUnedited =
    storedRevisions.length === 1 || storedRevisions.includes(getTextRevision(storedText));
  if (hasAllRevisions && isUnedited && incomingText.startsWith(storedText)) {
    const combined = createCombinedItem(stored, incomingText);
    return combined === undefined ? CONFLICT : addValues(stored, combined);
  }
  const appendedText = findAppendedText(incomingText, storedRevisions);
  const combined = createCombinedItem(
    stored,
    joinParagraphs([storedText, appendedText ?? incomingText]),
  );
  const isSafe = hasAllRevisions && (isUnedited || appendedText !== undefined);
  return { status: 'conflict', choice: combined && isSafe ? 'combined' : 'stored', combined };
}

function addValues(stored: Item, combined: Item): Outcome {
  return hasSameContent(combined, stored)
    ? KEPT
    : { status: 'added', choice: 'combined', combined };
}

function addMissingLevels(item: Item<'moodEntry'>, { value: otherEntry }: Item<'moodEntry'>): Item {
  const { sleep = otherEntry.sleep, craving = otherEntry.craving } = item.value;
  return { ...item, value: { ...item.value, sleep, craving } };
}

/** Decides between two versions of which neither is newer. */
export function combineItems(
  pair: CompletePair<Item>,
  storedRevisions: readonly string[],
): Outcome {
  const { stored, incoming } = pair;
  if (stored.kind === 'preference' && incoming.kind === 'preference') {
    return addValues(stored, {
      ...stored,
      value: combinePreferences(stored.value, incoming.value),
    });
  }
  if (stored.kind === 'moodEntry' && incoming.kind === 'moodEntry') {
    // Version 1 imported the same entries without their sleep level.
    const combined = addMissingLevels(stored, incoming);
    const isCompatible = hasSameContent(combined, addMissingLevels(incoming, stored));
    return isCompatible && pair.storedLog === undefined ? addValues(stored, combined) : CONFLICT;
  }
  return isTextItem(stored) && isTextItem(incoming)
    ? combineTexts({ ...pair, stored, incoming }, storedRevisions)
    : CONFLICT;
}
