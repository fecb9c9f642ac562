import type { ReactNode } from 'react';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { SubstanceDot } from '../../components/substance/SubstanceDot';
import type { SubstanceMerge } from '../../domain/substances/mergeSubstance';
import { getSubstanceKey, type Substance } from '../../domain/substances/substance';
import { useFormatter, useStore, useStoreState } from '../../state/StoreContext';
import { mergeCustomSubstance } from '../../state/substanceActions';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { useIsWithinDoubleTap } from '../../ui/controls/useIsWithinDoubleTap';
import { ErrorNotice, Notice } from '../../ui/feedback/Notice';
import { showToast } from '../../ui/feedback/toast';
import { RowContent } from '../../ui/lists/ListRow';
import { Footnote, Section } from '../../ui/Section';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { SheetPage } from '../../ui/sheet/SheetPage';
import { useIngestionCounts } from './useIngestionCounts';

const MERGE_FAILURE_MESSAGE = 'Couldn’t finish the merge. No ingestion was lost. Please try again.';

interface MergeConfirmationPageProps extends SubstanceMerge {
  onBack: () => void;
  onMerged: () => void;
}

/** It names substances, so it cannot be a system alert, which stays above the lock screen. */
export function MergeConfirmationPage({
  source,
  target,
  onBack,
  onMerged,
}: MergeConfirmationPageProps): ReactNode {
  const store = useStore();
  const formatter = useFormatter();
  const { closeSheet } = useCurrentSheet();
  const countIngestions = useIngestionCounts();
  // The Merge button appears in the position of the previous page's last row.
  const isWithinDoubleTap = useIsWithinDoubleTap();
  const streakExcluded = useStoreState((state) => state.journal.settings.streakExcluded);
  const isSourceExcluded = streakExcluded.includes(getSubstanceKey(source));
  const isTargetExcluded = streakExcluded.includes(getSubstanceKey(target));
  const affectsStreak = isSourceExcluded !== isTargetExcluded && countIngestions(source) > 0;

  const [mergeSubstances, { isPending, errorMessage }] = useAsyncAction(async () => {
    await mergeCustomSubstance(store, { source, target });
    showToast('Substances merged');
    closeSheet();
    onMerged();
  }, MERGE_FAILURE_MESSAGE);

  const renderSubstance = (substance: Substance): ReactNode => (
    <CardList>
      <RowContent
        leading={<SubstanceDot substanceKey={getSubstanceKey(substance)} />}
        label={substance.name}
        value={formatter.formatCount(countIngestions(substance), 'ingestion')}
      />
    </CardList>
  );

  return (
    <SheetPage
      title="Confirm merge"
      onBack={onBack}
      footer={
        <>
          {errorMessage !== null && <ErrorNotice message={errorMessage} />}
          <Button
            label="Merge"
            variant="destructive"
            isDisabled={isWithinDoubleTap}
            isPending={isPending}
            onPress={mergeSubstances}
          />
        </>
      }
    >
      <Section title="From">
        {renderSubstance(source)}
        <Footnote>This substance will be deleted. A merge can’t be undone.</Footnote>
      </Section>
      <Section title="Into">
        {renderSubstance(target)}
        <Footnote>
          The ingestions and custom units move here, and use this substance’s timelines and
          combination notices. Doses, times and notes stay the same.
        </Footnote>
      </Section>
      {affectsStreak && (
        <Notice
          tone="warning"
          title="Your sober streak can change"
          message={
            isTargetExcluded
              ? `${target.name} is excluded from the streak, so the merged ingestions will no longer count.`
              : `${target.name} is not excluded from the streak, so the merged ingestions will count.`
          }
        />
      )}
    </SheetPage>
  );
}
