import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { useFileExport } from '../../../components/actions/useFileExport';
import { useRequestChoice, type Question } from '../../../components/actions/useRequestChoice';
import { UnencryptedNotice } from '../../../components/UnencryptedNotice';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { BYTE_ORDER_MARK } from '../../../formats/csv/serializeCsv';
import { truncateText } from '../../../lib/text/transformText';
import { useStore } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { showToast } from '../../../ui/feedback/toast';
import { Footnote } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { formatExperienceText } from './timelineText';

const PREVIEW_LINE_COUNT = 8;
const MAX_PREVIEW_LENGTH = 1000;

function createSaveQuestion(text: string): Question<'save'> {
  return {
    title: 'Text file',
    content: (
      <>
        <Card>
          <Text variant="footnote" numberOfLines={PREVIEW_LINE_COUNT}>
            {truncateText(text, MAX_PREVIEW_LENGTH)}
          </Text>
        </Card>
        <Footnote>It holds the title, date, rating, doses and all notes.</Footnote>
        <UnencryptedNotice />
      </>
    ),
    options: [{ value: 'save', label: 'Choose where to save' }],
  };
}

/** Returns a function that previews the text file of `experience` with `notes`, then saves it. */
export function useSaveTextFile(): (experience: DatedExperience, notes: string) => void {
  const store = useStore();
  const requestChoice = useRequestChoice();
  const { exportFile } = useFileExport();

  const [saveTextFile] = useAsyncAction(async (experience: DatedExperience, notes: string) => {
    const { journal, formatter } = store.getState();
    const text = formatExperienceText(experience, notes, journal.catalog, formatter);
    if ((await requestChoice(createSaveQuestion(text))) === null) {
      return;
    }
    // A file name is visible in other apps, so it has neither the title nor a substance.
    const file = { name: `journal-experience-${experience.startDate}.txt`, mimeType: 'text/plain' };
    if ((await exportFile(file, async () => `${BYTE_ORDER_MARK}${text}\n`)) === 'saved') {
      showToast('Text file saved');
    }
  });
  return saveTextFile;
}
