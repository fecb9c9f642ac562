import { useState, type ReactNode } from 'react';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { SubstanceDot } from '../../components/substance/SubstanceDot';
import { listBasisChoices, type BasisChoice } from '../../domain/substances/mergeBases';
import { getSubstanceKey, type Substance } from '../../domain/substances/substance';
import type { SubstanceMerge } from '../../domain/substances/substanceUsage';
import { useFormatter, useStore, useStoreState } from '../../state/StoreContext';
import { mergeCustomSubstance } from '../../state/substanceActions';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { ErrorNotice, Notice } from '../../ui/feedback/Notice';
import { showToast } from '../../ui/feedback/toast';
import { RowContent } from '../../ui/lists/ListRow';
import { RadioRow } from '../../ui/lists/RadioRow';
import { Footnote, Section } from '../../ui/Section';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { SheetPage } from '../../ui/sheet/SheetPage';
import { useIngestionCounts } from './useIngestionCounts';

const MERGE_FAILURE_MESSAGE = 'Couldn’t finish the merge. No ingestion was lost. Please try again.';

type MergedSubstances = Pick<SubstanceMerge, 'source' | 'target'>;

interface BasisFieldProps extends MergedSubstances {
  choice: BasisChoice;
  value: string | undefined;
  onChange: (doseBasis: string | undefined) => void;
}

function BasisField({ source, target, choice, value, onChange }: BasisFieldProps): ReactNode {
  const { unit, materialBasis, ingredientBasis } = choice;
  return (
    <Section title={`Your doses in ${unit} measure`}>
      <CardList>
        <RadioRow
          label={`${source.name} as a whole`}
          description="Not compared with the reference ranges"
          isSelected={value === materialBasis}
          onPress={() => onChange(materialBasis)}
        />
        <RadioRow
          label={`Pure ${ingredientBasis ?? target.name}`}
          description="What the reference ranges measure"
          isSelected={value === ingredientBasis}
          onPress={() => onChange(ingredientBasis)}
        />
      </CardList>
    </Section>
  );
}

interface MergeConfirmationPageProps extends MergedSubstances {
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
  const streakExcluded = useStoreState((state) => state.journal.settings.streakExcluded);
  const isSourceExcluded = streakExcluded.includes(getSubstanceKey(source));
  const isTargetExcluded = streakExcluded.includes(getSubstanceKey(target));
  const hasOwnFields = source.group !== null || source.totalDuration !== null;
  const affectsStreak = isSourceExcluded !== isTargetExcluded && countIngestions(source) > 0;
  const [basisChoices] = useState(() =>
    listBasisChoices(store.getState().journal, { source, target }),
  );
  const [doseBases, setDoseBases] = useState(() =>
    Object.fromEntries(basisChoices.map(({ unit, defaultBasis }) => [unit, defaultBasis])),
  );

  const [mergeSubstances, { isPending, errorMessage }] = useAsyncAction(async () => {
    await mergeCustomSubstance(store, { source, target, doseBases });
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
          The ingestions and custom units move here. Doses, times and notes stay the same.
          {hasOwnFields && ' Your own group and duration apply where this substance has none.'}
        </Footnote>
      </Section>
      {basisChoices.map((choice) => (
        <BasisField
          key={choice.unit}
          source={source}
          target={target}
          choice={choice}
          value={doseBases[choice.unit]}
          onChange={(doseBasis) => setDoseBases({ ...doseBases, [choice.unit]: doseBasis })}
        />
      ))}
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
