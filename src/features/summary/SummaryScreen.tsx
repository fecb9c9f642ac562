import Blend from 'lucide-react-native/icons/blend';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Pill from 'lucide-react-native/icons/pill';
import { useMemo, useState, type ReactNode } from 'react';
import { DateRangeField } from '../../components/export/DateRangeField';
import {
  isSelected,
  type ExportPeriod,
  type SubstanceSelection,
} from '../../components/export/exportChoices';
import { ExportProgress, NothingToExport } from '../../components/export/exportStates';
import { NotesSwitchRow } from '../../components/export/NotesSwitchRow';
import { SubstanceSelectionRow } from '../../components/export/SubstanceSelectionRow';
import { UnencryptedNotice } from '../../components/UnencryptedNotice';
import type { JournalHistory } from '../../domain/journal/history';
import { listIngestionsOnDates } from '../../domain/journal/sortedRecords';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { getRecordedRange } from '../../domain/statistics/period';
import { getLoggedKeys } from '../../domain/substances/loggedKeys';
import type { LocalDate } from '../../domain/time/localDate';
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
import { describeContent } from './contentText';
import type { SummaryOptions } from './model/scope';
import { useSaveSummary } from './useSaveSummary';
import { useSummary } from './useSummary';

const OMITTED_TEXT = 'Left out';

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
      isChosen: (substanceKey) => isSelected(selection, substanceKey),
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
    return (
      <NothingToExport message="A summary is made from your entries, and your journal has none yet." />
    );
  }
  if (progressFraction !== null) {
    return <ExportProgress fraction={progressFraction} />;
  }

  const updateChoices = (change: Partial<Choices>): void =>
    setChoices((current) => ({ ...current, ...change }));
  const substanceKeys = listSelectableKeys(history);
  const contentText = describeContent(summary, formatter);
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
      <Section title="What the PDF will hold">
        {substanceKeys.length > 0 && (
          <CardList>
            <SubstanceSelectionRow
              substanceKeys={substanceKeys}
              ingestions={listIngestionsOnDates(history.pastIngestions, options.range)}
              selection={choices.selection}
              onChange={(selection) => updateChoices({ selection })}
            />
            <RowContent
              icon={Pill}
              label="Medication: days and doses"
              description={contentText.medication}
            />
            <RowContent
              icon={ChartColumn}
              label="Use: days and amounts"
              description={contentText.substances}
            />
            <RowContent
              icon={Blend}
              label="Serious combinations"
              description={contentText.combinations}
            />
          </CardList>
        )}
        <CardList>
          <SwitchRow
            label="Mood, sleep and craving"
            description={choices.includesMood ? contentText.mood : OMITTED_TEXT}
            isOn={choices.includesMood}
            onChange={(includesMood) => updateChoices({ includesMood })}
          />
          <SwitchRow
            label="Goals and streaks"
            description={choices.includesGoals ? contentText.goals : OMITTED_TEXT}
            isOn={choices.includesGoals}
            onChange={(includesGoals) => updateChoices({ includesGoals })}
          />
          <NotesSwitchRow
            label="Titles and notes"
            countText={choices.includesNotes && !isReading ? contentText.notes : undefined}
            isOn={choices.includesNotes}
            onChange={(includesNotes) => updateChoices({ includesNotes })}
          />
        </CardList>
      </Section>
      <UnencryptedNotice />
    </Screen>
  );
}
