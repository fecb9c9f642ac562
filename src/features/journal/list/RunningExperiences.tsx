import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { listTotalLabels } from '../../../components/experience/totalLabels';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { CompactTimeline } from '../../../components/timeline/CompactTimeline';
import { isLongExperience, type DatedExperience } from '../../../domain/journal/datedRecords';
import { isExperienceActive } from '../../../domain/timeline/running';
import { listSubstancePhases } from '../../../domain/timeline/substancePhases';
import { getExperienceTitle } from '../../../locale/experienceTitle';
import { formatEntryDateTime } from '../../../locale/timeLabels';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Badge } from '../../../ui/Badge';
import { CardList } from '../../../ui/Card';
import { Touchable } from '../../../ui/controls/Touchable';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';

interface RunningExperienceProps {
  experience: DatedExperience;
  hasChart: boolean;
}

function RunningExperience({ experience, hasChart }: RunningExperienceProps): ReactNode {
  const { record, ingestions, firstIngestion } = experience;
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const substancePreferences = useStoreState((state) => state.journal.substancePreferences);
  const today = useStoreState((state) => state.today);
  const isActive = useStoreState(({ nowMs }) => isExperienceActive(experience, catalog, nowMs));
  const phaseTexts = useStoreState(
    useShallow(({ nowMs }) => {
      const phases = listSubstancePhases(ingestions, catalog, nowMs);
      return new Map(phases.map(({ substanceKey, phaseText }) => [substanceKey, phaseText]));
    }),
  );

  return (
    <Touchable
      onPress={() => navigation.navigate('ExperienceDetail', { experienceId: record.id })}
      style={styles.summary}
    >
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <Text weight="semibold" numberOfLines={2}>
            {getExperienceTitle(experience, catalog, formatter)}
          </Text>
          {!hasChart && (
            <Text variant="footnote" color="secondaryText">
              {formatEntryDateTime(firstIngestion.record.time, today, formatter)}
            </Text>
          )}
        </Column>
        {isActive && <Badge label="Active" tone="accent" />}
      </Row>

      <Row canWrap style={styles.legend}>
        {listTotalLabels(ingestions, { catalog, substancePreferences }, formatter).map(
          ({ substanceKey, text }) => (
            <Row key={substanceKey} gap="sm" style={styles.legendItem}>
              <SubstanceDot substanceKey={substanceKey} size={8} />
              <Text variant="footnote" color="secondaryText">
                {text} · {phaseTexts.get(substanceKey)}
              </Text>
            </Row>
          ),
        )}
      </Row>
      {hasChart && <CompactTimeline experience={experience} />}
    </Touchable>
  );
}

/** One card for all of `experiences`. Only the first has a chart. */
export function RunningExperiences({
  experiences,
}: {
  experiences: readonly DatedExperience[];
}): ReactNode {
  return (
    <CardList>
      {experiences.map((experience, index) => (
        <RunningExperience
          key={experience.record.id}
          experience={experience}
          hasChart={index === 0 && !isLongExperience(experience)}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, paddingVertical: 14 },
  legend: { columnGap: SPACING.lg, rowGap: SPACING.xs },
  legendItem: { flexShrink: 1 },
});
