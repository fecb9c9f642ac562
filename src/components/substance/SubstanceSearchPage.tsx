import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { MatchDetails } from '../../domain/substances/search';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SearchField } from '../../ui/fields/SearchField';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { SheetListPage, type SheetListPageProps } from '../../ui/sheet/SheetListPage';
import { SUGGESTIONS_TITLE } from './matchLabels';

interface SubstanceSearchPageProps<Item> extends Omit<SheetListPageProps<Item>, 'toolbar'> {
  query: string;
  onChangeQuery: (query: string) => void;
  /** Stays between the search field and the list. */
  toolbar?: ReactNode;
}

/**
 * The page of a full-height `Sheet` that lists the results of a substance search. A `listFooter`
 * replaces its empty state.
 */
export function SubstanceSearchPage<Item extends MatchDetails>({
  query,
  onChangeQuery,
  toolbar,
  items,
  getSectionTitle,
  listFooter,
  ...pageProps
}: SubstanceSearchPageProps<Item>): ReactNode {
  const emptyState = (
    <EmptyState
      illustration={<IconIllustration icon={SearchX} />}
      title="No matches"
      message="No substance in this list has that name."
    >
      <Button label="Show all substances" variant="secondary" onPress={() => onChangeQuery('')} />
    </EmptyState>
  );
  return (
    <SheetListPage
      {...pageProps}
      toolbar={
        <>
          <SearchField label="Search substances" value={query} onChangeText={onChangeQuery} />
          {toolbar}
        </>
      }
      items={items}
      getSectionTitle={items[0]?.isSuggestion ? () => SUGGESTIONS_TITLE : getSectionTitle}
      listFooter={listFooter ?? (items.length === 0 ? emptyState : undefined)}
    />
  );
}
