import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { JournalHistory } from '../../domain/journal/history';
import { createPeriodicYield, yieldToEventLoop } from '../../lib/progress';
import type { SummaryOptions } from './model/scope';
import { createSummary, type Summary } from './model/summary';

interface SummaryResult {
  history: JournalHistory;
  options: SummaryOptions;
  summary: Summary;
}

interface SummaryState {
  /** While `isPending`, it is that of the earlier arguments, or null. */
  summary: Summary | null;
  isPending: boolean;
}

class CanceledError extends Error {}

/** Creates the summary between renders, since ten years can take seconds. Memoize `options`. */
export function useSummary(history: JournalHistory, options: SummaryOptions): SummaryState {
  const { showBoundary } = useErrorBoundary();
  const [result, setResult] = useState<SummaryResult | null>(null);

  useEffect(() => {
    const yieldIfDue = createPeriodicYield();
    let isCanceled = false;

    async function continueUnlessCanceled(): Promise<void> {
      await yieldIfDue();
      if (isCanceled) {
        throw new CanceledError();
      }
    }

    async function updateResult(): Promise<void> {
      await yieldToEventLoop();
      const summary = await createSummary(history, options, continueUnlessCanceled);
      if (!isCanceled) {
        setResult({ history, options, summary });
      }
    }

    updateResult().catch((error: unknown) => {
      if (!(error instanceof CanceledError)) {
        showBoundary(error);
      }
    });
    return () => {
      isCanceled = true;
    };
  }, [history, options, showBoundary]);

  return {
    summary: result?.summary ?? null,
    isPending: result?.history !== history || result.options !== options,
  };
}
