import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ExperienceRow } from '../../../components/experience/ExperienceRow';
import { MoodEntryRow } from '../../../components/mood/MoodEntryRow';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card, CardList } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { Row } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import type { CalendarDay } from './calendarMonth';

export function DayEntries({ day }: { day: CalendarDay }): ReactNode {
  const { date, moodEntry, experiences } = day;
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const isFuture = useStoreState(({ today }) => date > today);

  return (
    <Section title={formatter.formatDate(date, 'longWeekdayMonthDay')}>
      {moodEntry === null && experiences.length === 0 ? (
        <Card>
          <Text variant="subhead" color="secondaryText" align="center">
            {isFuture ? 'This day is in the future.' : 'No entries for this day.'}
          </Text>
        </Card>
      ) : (
        <CardList>
          {moodEntry !== null && <MoodEntryRow entry={moodEntry} showsDate={false} />}
          {experiences.map((experience) => (
            <ExperienceRow key={experience.record.id} experience={experience} />
          ))}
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
            label="Add experience"
            variant="secondary"
            icon={Plus}
            isFlexible
            onPress={() => navigation.navigate('ExperienceEditor', { date })}
          />
        </Row>
      )}
    </Section>
  );
}
