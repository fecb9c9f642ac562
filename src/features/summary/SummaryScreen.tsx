import Blend from 'lucide-react-native/icons/blend';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Sprout from 'lucide-react-native/icons/sprout';
import { useMemo, useState, type ReactNode } from 'react';
import { DateRangeField } from '../../components/export/DateRangeField';
import {
  isSelected,
  NOTES_WARNING,
  type ExportPeriod,
  type SubstanceSelection,
} from '../../components/export/exportChoices';
import { ExportProgress, NothingToExport } from '../../components/export/exportStates';
import { SubstanceSelectionRow } from '../../components/export/SubstanceSelectionRow';
import { UnencryptedNotice } from '../../components/UnencryptedNotice';
import type { JournalHistory } from '../../domain/journal/history';
import { listIngestionsOnDates } from '../../domain/journal/sortedRecords';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { getRecordedRange } from '../../domain/statistics/period';
import { getLoggedKeys } from '../../domain/substances/loggedKeys';
import type { LocalDate } from '../../domain/time/localDate';
import { formatEntryCount } from '../../locale/averageLabels';
import type { StackScreenProps } from '../../navigation/routes';
import { useFormatter } from '../../state/StoreContext';
import { useFirstWeekday } from '../../state/useFirstWeekday';
import { useJournalHistory } from '../../state/useJournalHistory';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { RowContent } from '../../ui/lists/ListRow';
import { SwitchRow } from '../../ui/lists/SwitchRow';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import {
  describeCombinations,
  describeGoals,
  describeScales,
  describeSubstances,
} from './contentText';
import type { SummaryOptions } from './model/scope';
import type { Summary } from './model/summary';
import { useSaveSummary } from './useSaveSummary';
import { useSummary } from './useSummary';

interface Choices extends Pick<SummaryOptions, 'includesMood' | 'includesGoals' | 'includesNotes'> {
  period: ExportPeriod;
  selection: SubstanceSelection;
}

/** Returns the earliest date about which the journal says anything. */
function findFirstDate({
  pastDays,
  moodEntries,
  goals,
  settings,
}: JournalHistory): LocalDate | undefined {
  return [
    pastDays[0]?.date,
    moodEntries.at(-1)?.date,
    settings.soberSince,
    ...goals.map(({ startDate }) => startDate),
  ]
    .filter((date) => typeof date === 'string')
    .sort()[0];
}

function listSelectableKeys({ loggedDays, goals }: JournalHistory): SubstanceKey[] {
  return [
    ...new Set([...getLoggedKeys(loggedDays), ...goals.map(({ substanceKey }) => substanceKey)]),
  ];
}

function useSummaryOptions(history: JournalHistory, choices: Choices): SummaryOptions {
  const { countryCode } = useFormatter();
  const firstWeekday = useFirstWeekday();
  return useMemo(() => {
    const { period, selection, ...switches } = choices;
    return {
      ...switches,
      range:
        typeof period === 'object'
          ? period
          : getRecordedRange(period, findFirstDate(history), history.endDate),
      isSubstanceSelected: (substanceKey) => isSelected(selection, substanceKey),
      firstWeekday,
      countryCode,
    };
  }, [history, choices, firstWeekday, countryCode]);
}

export function SummaryScreen({ route }: StackScreenProps<'Summary'>): ReactNode {
  const formatter = useFormatter();
  const history = useJournalHistory();
  const [choices, setChoices] = useState<Choices>({
    period: route.params.period,
    selection: 'all',
    includesMood: true,
    includesGoals: true,
    includesNotes: false,
  });
  const options = useSummaryOptions(history, choices);
  const { summary, isPending: isReading } = useSummary(history, options);
  const { saveSummary, progressFraction, isPending: isSaving, errorMessage } = useSaveSummary();
  if (findFirstDate(history) === undefined) {
    return <NothingToExport message="Your journal has no entries." />;
  }
  if (progressFraction !== null) {
    return <ExportProgress fraction={progressFraction} />;
  }

  const updateChoices = (change: Partial<Choices>): void =>
    setChoices((current) => ({ ...current, ...change }));
  const substanceKeys = listSelectableKeys(history);

  function describePart(describe: (content: Summary) => string, isIncluded = true): string {
    if (!isIncluded) {
      return 'Left out';
    }
    return summary === null ? 'Reading your journal…' : describe(summary);
  }

  return (
    <Screen
      footer={
        <>
          {errorMessage !== null && <ErrorNotice message={errorMessage} />}
          <Button
            label="Save unencrypted PDF"
            isPending={isReading || isSaving}
            onPress={() => summary && saveSummary(summary)}
          />
        </>
      }
    >
      <DateRangeField
        period={choices.period}
        range={options.range}
        onChange={(period) => updateChoices({ period })}
      />
      {substanceKeys.length > 0 && (
        <CardList>
          <SubstanceSelectionRow
            substanceKeys={substanceKeys}
            ingestions={listIngestionsOnDates(history.pastIngestions, options.range)}
            selection={choices.selection}
            onChange={(selection) => updateChoices({ selection })}
          />
        </CardList>
      )}
      <Section title="What the PDF will hold">
        <CardList>
          <RowContent
            icon={Pill}
            label="Medication"
            description={describePart((content) => describeSubstances(content, true))}
          />
          <RowContent
            icon={ChartColumn}
            label="Substance use"
            description={describePart((content) => describeSubstances(content, false))}
          />
          <RowContent
            icon={Blend}
            label="Serious combinations"
            description={describePart(describeCombinations)}
          />
          <SwitchRow
            icon={FaceSlightlySmiling}
            label="Mood, sleep and craving"
            description={describePart(
              (content) => describeScales(content, formatter),
              choices.includesMood,
            )}
            isOn={choices.includesMood}
            onChange={(includesMood) => updateChoices({ includesMood })}
          />
          <SwitchRow
            icon={Sprout}
            label="Goals and streaks"
            description={describePart(describeGoals, choices.includesGoals)}
            isOn={choices.includesGoals}
            onChange={(includesGoals) => updateChoices({ includesGoals })}
          />
          <SwitchRow
            icon={NotebookPen}
            label="Titles and notes"
            description={
              summary && choices.includesNotes && !isReading
                ? `${formatEntryCount(summary.notes.length, formatter)}. ${NOTES_WARNING}.`
                : NOTES_WARNING
            }
            isOn={choices.includesNotes}
            onChange={(includesNotes) => updateChoices({ includesNotes })}
          />
        </CardList>
      </Section>
      <UnencryptedNotice />
    </Screen>
  );
}
