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
import type { Formatter } from '../../../locale/formatter';
import { formatEntryTime } from '../../../locale/timeLabels';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card, CardList } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { Touchable } from '../../../ui/controls/Touchable';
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
  const label = `${formatter.formatCount(count, 'entry', 'entries')} hidden by the filter`;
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

export function DayEntries({ day }: { day: CalendarDay }): ReactNode {
  const { date, moodEntry, entries, hiddenEntries } = day;
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const catalog = useStoreState((state) => state.journal.catalog);
  const filter = useStoreState((state) => state.journal.settings.substanceFilter);
  const openIngestionSheet = useOpenIngestionSheet();
  const [showsHidden, setShowsHidden] = useState(false);
  const isFuture = date > today;
  // Without a date, a dose opens at "Now", also if the day ends while the editor is open.
  const dateParams = date === today ? {} : { date };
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
      {!isFuture && (
        <Row gap="sm" canWrap>
          {moodEntry === null && (
            <Button
              label="Add mood"
              variant="secondary"
              icon={Plus}
              isFlexible
              onPress={() => navigation.navigate('MoodEntry', { date })}
            />
          )}
          <Button
            label="Add dose"
            variant="secondary"
            icon={Plus}
            isFlexible
            onPress={() => openIngestionSheet({ mode: 'log', ...dateParams })}
          />
          <Button
            label="Add experience"
            variant="secondary"
            icon={Plus}
            isFlexible
            onPress={() => navigation.navigate('ExperienceEditor', dateParams)}
          />
        </Row>
      )}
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
