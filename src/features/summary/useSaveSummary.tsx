import { useState } from 'react';
import { useAsyncAction, type ActionState } from '../../components/actions/useAsyncAction';
import { useFileExport } from '../../components/actions/useFileExport';
import { yieldToEventLoop } from '../../lib/progress';
import { useFormatter } from '../../state/StoreContext';
import { showToast } from '../../ui/feedback/toast';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { findUnprintableText, type Spellings } from './model/spelling';
import type { Summary } from './model/summary';
import { createReport } from './report/createReport';
import { SpellingSheet } from './SpellingSheet';

interface SummaryExport extends ActionState {
  progressFraction: number | null;
  /** First reports any text that the PDF cannot print. */
  saveSummary: (summary: Summary) => void;
}

export function useSaveSummary(): SummaryExport {
  const formatter = useFormatter();
  const openSheet = useOpenSheet();
  const { progressFraction, exportFile } = useFileExport();
  const [lastSpellings, setLastSpellings] = useState<Spellings>(new Map());

  const [savePdf, actionState] = useAsyncAction(async (summary: Summary, spellings: Spellings) => {
    setLastSpellings(spellings);
    const file = { name: `journal-summary-${summary.today}.pdf`, mimeType: 'application/pdf' };
    const status = await exportFile(file, async (onProgress) => {
      // Shows the progress screen before the library is evaluated.
      await yieldToEventLoop();
      const { renderReport } = await import('../../formats/pdf/renderReport');
      return renderReport(createReport(summary, spellings, formatter), onProgress);
    });
    if (status === 'saved') {
      showToast('Summary saved');
    }
  });

  function saveSummary(summary: Summary): void {
    const unprintableText = findUnprintableText(summary);
    if (unprintableText === null) {
      savePdf(summary, lastSpellings);
    } else {
      openSheet(
        <SpellingSheet
          unprintableText={unprintableText}
          initialSpellings={lastSpellings}
          onSubmit={(spellings) => savePdf(summary, spellings)}
        />,
      );
    }
  }

  return { ...actionState, progressFraction, saveSummary };
}
