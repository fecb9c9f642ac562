import type { PropsWithChildren, ReactNode } from 'react';
import type { CustomSubstance } from '../../domain/schemas/customSubstance';
import type { Route } from '../../domain/schemas/route';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { REFERENCE } from '../../domain/substances/reference';
import { isReferenceSubstance } from '../../domain/substances/substance';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Card, CardList } from '../../ui/Card';
import { Notice } from '../../ui/feedback/Notice';
import { RowContent } from '../../ui/lists/ListRow';
import { Footnote, Section } from '../../ui/Section';
import { formatDurationRange } from './durationRows';
import { InteractionsCard } from './InteractionsCard';
import { ReferenceHeader } from './ReferenceHeader';
import { RelatedSubstances } from './RelatedSubstances';
import { RouteFigures } from './RouteFigures';

function CustomFigures({ substance }: { substance: CustomSubstance }): ReactNode {
  const formatter = useFormatter();
  const { defaultUnit, totalDuration } = substance;
  return (
    <Section title="Your own figures">
      <CardList>
        <RowContent label="Default unit" value={defaultUnit} />
        <RowContent
          label="Total duration"
          value={totalDuration === null ? 'Not set' : formatDurationRange(totalDuration, formatter)}
        />
      </CardList>
    </Section>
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

interface SubstanceReferenceProps extends PropsWithChildren {
  substanceKey: SubstanceKey;
  /** Ignored if the reference has no figures for it. */
  initialRoute?: Route;
  /** A link is hidden without its handler. A sheet passes none, since it has no navigator. */
  onOpenHistory?: () => void;
  onOpenSubstance?: (substanceKey: SubstanceKey) => void;
}

/** The body of a `Screen` or a `SheetPage`. `children` are shown above the attribution. */
export function SubstanceReference({
  substanceKey,
  initialRoute,
  onOpenHistory,
  onOpenSubstance,
  children,
}: SubstanceReferenceProps): ReactNode {
  const substance = useStoreState((state) => state.journal.catalog.get(substanceKey));
  const header = <ReferenceHeader substanceKey={substanceKey} onOpenHistory={onOpenHistory} />;
  if (substance === undefined) {
    return (
      <>
        {header}
        <Card
          title="No longer listed"
          description="This substance is not in the reference or among your custom substances. It has no figures and gets no combination notices."
        />
      </>
    );
  }

  return (
    <>
      {header}
      <Notice message="Community reference, not medical advice. Talk to a healthcare professional." />
      {isReferenceSubstance(substance) ? (
        <>
          <RouteFigures key={substanceKey} substance={substance} initialRoute={initialRoute} />
          <RelatedSubstances substance={substance} onOpenSubstance={onOpenSubstance} />
        </>
      ) : (
        <CustomFigures substance={substance} />
      )}
      <InteractionsCard substance={substance} />
      {children}
      <Attribution />
    </>
  );
}
