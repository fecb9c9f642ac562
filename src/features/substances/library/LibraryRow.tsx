import type { ReactNode } from 'react';
import { SubstanceRow } from '../../../components/substance/SubstanceRow';
import type { SubstanceMatch } from '../../../domain/substances/search';
import { useStackNavigation } from '../../../navigation/routes';

function LibraryRow({ match }: { match: SubstanceMatch }): ReactNode {
  const navigation = useStackNavigation();
  const { substanceKey } = match;
  return (
    <SubstanceRow
      match={match}
      onPress={() => navigation.navigate('SubstanceReference', { substanceKey })}
    />
  );
}

export function renderLibraryRow(match: SubstanceMatch): ReactNode {
  return <LibraryRow match={match} />;
}
