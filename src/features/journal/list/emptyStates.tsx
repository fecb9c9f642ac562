import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { useStackNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { CurveIllustration } from '../../../ui/graphics/CurveIllustration';
import { IconIllustration } from '../../../ui/graphics/IconIllustration';
import { useTheme } from '../../../ui/theme/ThemeContext';

export function NoExperiences(): ReactNode {
  const navigation = useStackNavigation();
  const openIngestionSheet = useOpenIngestionSheet();
  const { colors } = useTheme();
  return (
    <EmptyState
      illustration={<CurveIllustration curveColors={[colors.accent]} width={230} />}
      title="No experiences yet"
      message="Note what you took and when, and see its typical timeline here."
    >
      <Button
        label="Log an experience"
        onPress={() => navigation.navigate('ExperienceEditor', {})}
      />
      <Button
        label="Log a single dose"
        variant="secondary"
        onPress={() => openIngestionSheet({ mode: 'log' })}
      />
      <Button
        label="Import from another app"
        variant="text"
        onPress={() => navigation.navigate('Import')}
      />
      <Button
        label="Restore a backup"
        variant="text"
        onPress={() => navigation.navigate('Restore')}
      />
    </EmptyState>
  );
}

interface NoResultsProps {
  query: string;
  isFavoritesOnly: boolean;
  onReset: () => void;
}

export function NoResults({ query, isFavoritesOnly, onReset }: NoResultsProps): ReactNode {
  const resetButton = <Button label="Show all experiences" variant="secondary" onPress={onReset} />;
  if (query === '') {
    return (
      <EmptyState
        illustration={<IconIllustration icon={Star} />}
        title="No favorites"
        message="Tap the star on an experience to find it here."
      >
        {resetButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<IconIllustration icon={SearchX} />}
      title="No results"
      message={`No ${isFavoritesOnly ? 'favorite' : 'entry'} has “${query}” in its title, substances or notes.`}
    >
      {resetButton}
    </EmptyState>
  );
}
