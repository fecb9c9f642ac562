import type { ReactNode } from 'react';
import { getGenericName } from '../../domain/substances/referenceEntry';
import type { SubstanceMatch } from '../../domain/substances/search';
import { getClassLabel, type Substance } from '../../domain/substances/substance';
import { Touchable } from '../../ui/controls/Touchable';
import { Column, Row } from '../../ui/layout';
import { ListRow, RowContent } from '../../ui/lists/ListRow';
import { describeMatch } from './matchLabels';

interface SubstanceRowProps {
  match: SubstanceMatch;
  onPress: (substance: Substance) => void;
  /** A second control, in place of the chevron. */
  trailing?: ReactNode;
}

/** A search result in a card list, with its generic name, the alias that matched and its class. */
export function SubstanceRow({ match, onPress, trailing }: SubstanceRowProps): ReactNode {
  const { name, substance } = match;
  const genericName = getGenericName(substance);
  const details = [
    genericName !== name && genericName,
    describeMatch(match),
    getClassLabel(substance),
  ].filter(Boolean);
  const description = details.length === 0 ? undefined : details.join(' · ');
  const handlePress = (): void => onPress(substance);
  if (trailing === undefined) {
    return <ListRow label={name} description={description} onPress={handlePress} />;
  }
  return (
    <Row>
      <Column isFlexible>
        <Touchable aria-label={[name, ...details].join(', ')} onPress={handlePress}>
          <RowContent label={name} description={description} />
        </Touchable>
      </Column>
      {trailing}
    </Row>
  );
}
