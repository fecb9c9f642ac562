import { useState, type ReactNode } from 'react';
import { SubstanceReference } from '../../../components/reference/SubstanceReference';
import type { Route } from '../../../domain/schemas/route';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { SheetPage } from '../../../ui/sheet/SheetPage';

interface ReferencePageProps {
  substanceKey: SubstanceKey;
  initialRoute?: Route;
  onBack: () => void;
}

export function ReferencePage({
  substanceKey,
  initialRoute,
  onBack,
}: ReferencePageProps): ReactNode {
  const [linkedKey, setLinkedKey] = useState<SubstanceKey | null>(null);
  if (linkedKey !== null) {
    return <ReferencePage substanceKey={linkedKey} onBack={() => setLinkedKey(null)} />;
  }
  return (
    <SheetPage title="Reference" onBack={onBack}>
      <SubstanceReference
        substanceKey={substanceKey}
        initialRoute={initialRoute}
        onOpenSubstance={setLinkedKey}
      />
    </SheetPage>
  );
}
