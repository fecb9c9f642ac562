import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DailyLogRow } from '../../../components/experience/DailyLogRow';
import { ExperienceRow } from '../../../components/experience/ExperienceRow';
import { MoodEntryRow } from '../../../components/mood/MoodEntryRow';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { groupBySubstance } from '../../../domain/journal/groupBySubstance';
import { excludeEntries, getEntryKey, isExperience } from '../../../domain/journal/journalEntries';
import { isSingleSubstance } from '../../../domain/statistics/substanceFilter';
import type { SubstanceCatalog } from '../../../domain/substances/catalog';
import type { LocalDate } from '../../../domain/time/localDate';
import { capitalizeText } from '../../../lib/text/transformText';
import { formatEntryCount } from '../../../locale/averageLabels';
import type { Formatter } from '../../../locale/formatter';
import { formatEntryTime } from '../../../locale/timeLabels';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card, CardList } from '../../../ui/Card';
import { Chip } from '../../../ui/controls/Chip';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Row } from '../../../ui/layout';
import { Footnote, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import type { CalendarDay } from './calendarMonth';

/** Names the doses on `date` of an experience that began on another day. */
function describeContinuation(
  { startDate, ingestions }: DatedExperience,
  date: LocalDate,
  catalog: SubstanceCatalog,
  formatter: Formatter,
): string | undefined {
  const dayIngestions = ingestions.filter((ingestion) => ingestion.date === date);
  const [firstIngestion] = dayIngestions;
  if (date === startDate || firstIngestion === undefined) {
    return undefined;
  }
  const names = groupBySubstance(dayIngestions, catalog).map(({ name }) => name);
  const timeText = formatEntryTime(firstIngestion.record.time, formatter);
  return `On this day: ${names.join(', ')} ${dayIngestions.length === 1 ? 'at' : 'from'} ${timeText}`;
}

function HiddenEntriesRow({ count, onShow }: { count: number; onShow: () => void }): ReactNode {
  const formatter = useFormatter();
  const label = `${formatEntryCount(count, formatter)} hidden by the filter`;
  return (
    <Touchable aria-label={`Show ${label}`} onPress={onShow} style={styles.hiddenRow}>
      <Text variant="subhead" color="secondaryText" isFlexible>
        {label}
      </Text>
      <Text variant="subhead" color="accent" weight="semibold">
        Show
      </Text>
    </Touchable>
  );
}

function AddChips({ day: { date, moodEntry } }: { day: CalendarDay }): ReactNode {
  const navigation = useStackNavigation();
  const openIngestionSheet = useOpenIngestionSheet();
  const isToday = useStoreState(({ today }) => date === today);
  // Without a date, a dose opens at "Now", also if the day ends while the editor is open.
  const dateParams = isToday ? {} : { date };
  const renderChip = (noun: string, onPress: () => void): ReactNode => (
    <Chip
      label={capitalizeText(noun)}
      accessibilityLabel={`Add ${noun}`}
      leading={<Icon icon={Plus} size={16} />}
      onPress={onPress}
    />
  );
  return (
    <Row gap="sm" canWrap>
      {moodEntry === null && renderChip('mood', () => navigation.navigate('MoodEntry', { date }))}
      {renderChip('dose', () => openIngestionSheet({ mode: 'log', ...dateParams }))}
      {renderChip('experience', () => navigation.navigate('ExperienceEditor', dateParams))}
    </Row>
  );
}

export function DayEntries({ day }: { day: CalendarDay }): ReactNode {
  const { date, moodEntry, entries, hiddenEntries } = day;
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const catalog = useStoreState((state) => state.journal.catalog);
  const filter = useStoreState((state) => state.journal.settings.substanceFilter);
  const [showsHidden, setShowsHidden] = useState(false);
  const isFuture = date > today;
  const allEntries = [...entries, ...hiddenEntries];
  // The default filter excludes medication, and would otherwise collapse the log on every day.
  const collapsibleEntries = isSingleSubstance(filter)
    ? hiddenEntries
    : hiddenEntries.filter(isExperience);
  const collapsedEntries = showsHidden ? [] : collapsibleEntries;

  return (
    <Section title={formatter.formatDate(date, 'longWeekdayMonthDay')}>
      {moodEntry === null && allEntries.length === 0 ? (
        <Card>
          <Text variant="subhead" color="secondaryText" align="center">
            {isFuture ? 'This day is in the future.' : 'No entries for this day.'}
          </Text>
        </Card>
      ) : (
        <CardList>
          {moodEntry !== null && <MoodEntryRow entry={moodEntry} showsDate={false} />}
          {excludeEntries(allEntries, collapsedEntries).map((entry) =>
            isExperience(entry) ? (
              <ExperienceRow
                key={getEntryKey(entry)}
                experience={entry}
                caption={describeContinuation(entry, date, catalog, formatter)}
              />
            ) : (
              <DailyLogRow key={getEntryKey(entry)} date={date} />
            ),
          )}
          {collapsedEntries.length > 0 && (
            <HiddenEntriesRow count={collapsedEntries.length} onShow={() => setShowsHidden(true)} />
          )}
        </CardList>
      )}
      {!isFuture && <AddChips day={day} />}
      {formatter.dayStartHour > 0 && (
        <Footnote>Your day starts at {formatter.formatHour(formatter.dayStartHour)}.</Footnote>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  hiddenRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
});
