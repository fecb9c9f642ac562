import type { PropsWithChildren, ReactNode } from 'react';
import { resolveSubstanceName } from '../../domain/journal/substanceIdentity';
import type { Route } from '../../domain/schemas/route';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { REFERENCE } from '../../domain/substances/reference';
import { getGenericName } from '../../domain/substances/referenceEntry';
import {
  findRouteInfo,
  getClassLabel,
  isReferenceSubstance,
  listReferenceRoutes,
  type Substance,
} from '../../domain/substances/substance';
import { useStoreState } from '../../state/StoreContext';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/feedback/Notice';
import { Column } from '../../ui/layout';
import { LargeTitle } from '../../ui/screen/LargeTitle';
import { Footnote } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { OwnDurationCard } from './DurationCard';
import { EntryProperties } from './EntryProperties';
import { InteractionsCard } from './InteractionsCard';
import { OriginLinks, VariantLinks } from './RelatedSubstances';
import { RouteFigures } from './RouteFigures';

function Heading({ name, substance }: { name: string; substance?: Substance }): ReactNode {
  const details = (substance ? [getGenericName(substance), getClassLabel(substance)] : []).filter(
    (text) => text !== null && text !== name,
  );
  return (
    <Column gap="xxs">
      <LargeTitle title={name} />
      {details.length > 0 && (
        <Text variant="subhead" color="secondaryText">
          {details.join(' · ')}
        </Text>
      )}
    </Column>
  );
}

interface ContentProps {
  initialRoute?: Route;
  onOpenSubstance: (substanceKey: SubstanceKey) => void;
}

/** An entry without figures opens on what is known of it, and not on what is missing. */
function Content({
  substance,
  initialRoute,
  onOpenSubstance,
}: ContentProps & { substance: Substance }): ReactNode {
  const isEntry = isReferenceSubstance(substance);
  const figuresRoute = listReferenceRoutes(substance).find((route) =>
    findRouteInfo(substance, route),
  );
  return (
    <>
      <OriginLinks substance={substance} onOpenSubstance={onOpenSubstance} />
      {isEntry && figuresRoute !== undefined ? (
        <>
          <RouteFigures substance={substance} initialRoute={initialRoute ?? figuresRoute} />
          <InteractionsCard substance={substance} />
          <EntryProperties substance={substance} />
        </>
      ) : (
        <>
          {isEntry && <EntryProperties substance={substance} />}
          <OwnDurationCard substance={substance} emptyTitle="No dose or duration data" />
          <InteractionsCard substance={substance} />
        </>
      )}
      {isEntry && <VariantLinks substance={substance} onOpenSubstance={onOpenSubstance} />}
    </>
  );
}

function Attribution(): ReactNode {
  const { psychonautwiki, dosewiki } = REFERENCE.attribution.figureSources;
  return (
    <Footnote>
      Data from the {psychonautwiki.name} contributors ({psychonautwiki.licenseName}),{' '}
      {dosewiki.name} and public lists of medicines, credited in About. Adapted for this app,
      incomplete and not medically reviewed.
    </Footnote>
  );
}

/** The body of a `Screen` or a `SheetPage`. `children` are shown above the attribution. */
export function SubstanceReference({
  substanceKey,
  children,
  ...contentProps
}: PropsWithChildren<ContentProps & { substanceKey: SubstanceKey }>): ReactNode {
  const substance = useStoreState((state) => state.journal.catalog.get(substanceKey));
  const name = useStoreState((state) => resolveSubstanceName(state.journal, substanceKey));
  if (substance === undefined) {
    return (
      <>
        <Heading name={name} />
        <Card
          title="No longer listed"
          description="It has no figures and gets no combination notices."
        />
      </>
    );
  }
  return (
    <>
      <Heading name={name} substance={substance} />
      <Notice message="Community reference, not medical advice. Talk to a healthcare professional." />
      <Content key={substanceKey} substance={substance} {...contentProps} />
      {children}
      <Attribution />
    </>
  );
}
