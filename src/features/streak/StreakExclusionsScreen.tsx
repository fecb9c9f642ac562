import SearchX from 'lucide-react-native/icons/search-x';
import Sprout from 'lucide-react-native/icons/sprout';
import { useMemo, useState, type ReactNode } from 'react';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { describeMatch, SUGGESTIONS_TITLE } from '../../components/substance/matchLabels';
import { groupBySubstance } from '../../domain/journal/groupBySubstance';
import { setStreakExclusion } from '../../state/settingsActions';
import { useStore, useStoreState } from '../../state/StoreContext';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SearchField } from '../../ui/fields/SearchField';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { CheckboxRow } from '../../ui/lists/CheckboxRow';
import { SectionList } from '../../ui/lists/SectionList';
import { Footnote } from '../../ui/Section';
import { listExclusionOptions, type ExclusionOption } from './streakExclusions';

function ExclusionRow({ substanceKey, name, ...match }: ExclusionOption): ReactNode {
  const store = useStore();
  const isExcluded = useStoreState((state) =>
    state.journal.settings.streakExcluded.includes(substanceKey),
  );
  const [saveExclusion] = useAsyncAction((isChecked: boolean) =>
    setStreakExclusion(store, substanceKey, isChecked),
  );
  return (
    <CheckboxRow
      label={name}
      description={describeMatch(match)}
      isChecked={isExcluded}
      onChange={saveExclusion}
    />
  );
}

function NoOptions({ query }: { query: string }): ReactNode {
  return query === '' ? (
    <EmptyState
      illustration={<IconIllustration icon={Sprout} />}
      title="No exclusions"
      message="Search for anything that shouldn’t reset your sober streak, such as coffee or a medication."
    />
  ) : (
    <EmptyState
      illustration={<IconIllustration icon={SearchX} />}
      title="No matches"
      message="Try another name, or add it under Custom substances in Settings."
    />
  );
}

function getSectionTitle({ isSuggestion, isPinned }: ExclusionOption): string {
  if (isSuggestion) {
    return SUGGESTIONS_TITLE;
  }
  return isPinned ? 'Your substances' : 'Not logged';
}

const getKey = ({ substanceKey }: ExclusionOption): string => substanceKey;
const renderRow = (option: ExclusionOption): ReactNode => <ExclusionRow {...option} />;

export function StreakExclusionsScreen(): ReactNode {
  const { catalog, substancePreferences, ingestions, settings } = useStoreState(
    (state) => state.journal,
  );
  // The order uses the exclusions as of the last search, so a row does not move when it is tapped.
  const [search, setSearch] = useState({ query: '', excludedKeys: settings.streakExcluded });
  const loggedSubstances = useMemo(
    () => groupBySubstance(ingestions, catalog),
    [ingestions, catalog],
  );
  const options = useMemo(
    () =>
      listExclusionOptions(
        { catalog, substancePreferences },
        loggedSubstances,
        search.excludedKeys,
        search.query,
      ),
    [catalog, substancePreferences, loggedSubstances, search],
  );
  return (
    <SectionList
      items={options}
      getKey={getKey}
      getSectionTitle={getSectionTitle}
      renderRow={renderRow}
      header={
        <>
          <SearchField
            label="Search substances"
            value={search.query}
            onChangeText={(query) => setSearch({ query, excludedKeys: settings.streakExcluded })}
          />
          {options.length === 0 ? (
            <NoOptions query={search.query} />
          ) : (
            <Footnote>
              Selected substances stay in your journal, but don’t reset your sober streak.
            </Footnote>
          )}
        </>
      }
    />
  );
}
