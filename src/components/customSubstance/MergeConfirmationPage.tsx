import { useState, type ReactNode } from 'react';
import { listBasisChoices, type BasisChoice } from '../../domain/substances/mergeBases';
import { canKeepName, getDefaultChoices } from '../../domain/substances/mergeSubstance';
import { getGenericName } from '../../domain/substances/referenceEntry';
import { getClassLabel, getSubstanceKey, type Substance } from '../../domain/substances/substance';
import type { SubstanceMerge } from '../../domain/substances/substanceUsage';
import { useFormatter, useStore } from '../../state/StoreContext';
import { mergeCustomSubstance } from '../../state/substanceActions';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { ErrorNotice, Notice } from '../../ui/feedback/Notice';
import { showToast } from '../../ui/feedback/toast';
import { RowContent } from '../../ui/lists/ListRow';
import { RadioRow } from '../../ui/lists/RadioRow';
import { SwitchRow } from '../../ui/lists/SwitchRow';
import { Footnote, Section } from '../../ui/Section';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { SheetPage } from '../../ui/sheet/SheetPage';
import { useAsyncAction } from '../actions/useAsyncAction';
import { useIngestionCounts } from './useIngestionCounts';

const MERGE_FAILURE_MESSAGE = 'Couldn’t finish the merge. Nothing was lost. Try again.';

type MergedSubstances = Pick<SubstanceMerge, 'source' | 'target'>;

interface BasisFieldProps extends MergedSubstances {
  choice: BasisChoice;
  value: string | undefined;
  onChange: (doseBasis: string | undefined) => void;
}

function BasisField({ source, target, choice, value, onChange }: BasisFieldProps): ReactNode {
  const { unit, materialBasis, ingredientBasis } = choice;
  return (
    <Section title={`What your doses in ${unit} measure`}>
      <CardList>
        <RadioRow
          label={`${source.name} as a whole`}
          description="Not compared with the reference ranges"
          isSelected={value === materialBasis}
          onPress={() => onChange(materialBasis)}
        />
        <RadioRow
          label={`Pure ${ingredientBasis ?? getGenericName(target)}`}
          description="What the reference ranges measure"
          isSelected={value === ingredientBasis}
          onPress={() => onChange(ingredientBasis)}
        />
      </CardList>
    </Section>
  );
}

interface MergeConfirmationPageProps extends MergedSubstances {
  onBack?: () => void;
  onMerged?: (merge: SubstanceMerge) => void;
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
  // Read once, so that the page stays intact while the sheet closes after the merge.
  const [journal] = useState(store.getState().journal);
  const countIngestions = useIngestionCounts(journal.ingestions);
  const [isNameOffered] = useState(() => canKeepName(journal, { source, target }));
  const [basisChoices] = useState(() => listBasisChoices(journal, { source, target }));
  const [choices, setChoices] = useState(() => getDefaultChoices(journal, { source, target }));
  const [doseBases, setDoseBases] = useState(() =>
    Object.fromEntries(basisChoices.map(({ unit, defaultBasis }) => [unit, defaultBasis])),
  );
  const hasOwnFields = source.group !== null || source.totalDuration !== null;
  const affectedSubstance = [source, target].find(
    (substance) =>
      countIngestions(substance) > 0 &&
      journal.settings.streakExcluded.includes(getSubstanceKey(substance)) !==
        choices.isStreakExcluded,
  );

  const [mergeSubstances, { isPending, errorMessage }] = useAsyncAction(async () => {
    await mergeCustomSubstance(store, { source, target, doseBases, ...choices });
    showToast('Substances merged');
    closeSheet();
    onMerged?.({ source, target });
  }, MERGE_FAILURE_MESSAGE);

  const renderSubstance = (substance: Substance): ReactNode => (
    <CardList>
      <RowContent
        label={substance.name}
        description={getClassLabel(substance) ?? undefined}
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
      {affectedSubstance !== undefined && (
        <Notice
          tone="warning"
          title="Your sober streak can change"
          message={`${affectedSubstance.name} will ${choices.isStreakExcluded ? 'no longer count' : 'count'} as use.`}
        />
      )}
      <Section title="From">
        {renderSubstance(source)}
        <Footnote>It will be removed. This can’t be undone.</Footnote>
      </Section>
      <Section title="Into">
        {renderSubstance(target)}
        <Footnote>
          The ingestions move here unchanged.
          {hasOwnFields && ' Your group and duration apply only where this one has none.'}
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
      <Section title="After the merge">
        <CardList>
          {isNameOffered && (
            <SwitchRow
              label={`Keep the name “${source.name}”`}
              isOn={choices.ownName !== undefined}
              onChange={(isOn) =>
                setChoices({ ...choices, ownName: isOn ? source.name : undefined })
              }
            />
          )}
          <SwitchRow
            label="Exclude from the sober streak"
            isOn={choices.isStreakExcluded}
            onChange={(isStreakExcluded) => setChoices({ ...choices, isStreakExcluded })}
          />
        </CardList>
      </Section>
    </SheetPage>
  );
}

export function MergeConfirmationSheet(props: MergeConfirmationPageProps): ReactNode {
  return (
    <Sheet isFullHeight>
      <MergeConfirmationPage {...props} />
    </Sheet>
  );
}
