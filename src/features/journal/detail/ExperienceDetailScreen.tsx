import { useEffect, type ReactNode } from 'react';
import { findExperience } from '../../../domain/journal/snapshot';
import type { StackScreenProps } from '../../../navigation/routes';
import { useStoreState } from '../../../state/StoreContext';
import { ExperienceDetail } from './ExperienceDetail';

export function ExperienceDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ExperienceDetail'>): ReactNode {
  const { experienceId } = route.params;
  const experience = useStoreState(({ journal }) => findExperience(journal, experienceId));
  const isDeleted = experience === undefined;

  // The header, the ingestion sheet, the editor and another tab can each delete the experience.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return isDeleted ? null : <ExperienceDetail experience={experience} />;
}
