import type { ReactNode } from 'react';
import { SubstanceReference } from '../../../components/reference/SubstanceReference';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { SheetPage } from '../../../ui/sheet/SheetPage';

interface ReferencePageProps {
  substanceKey: SubstanceKey;
  onBack: () => void;
}

export function ReferencePage({ substanceKey, onBack }: ReferencePageProps): ReactNode {
  return (
    <SheetPage title="Reference" onBack={onBack}>
      <SubstanceReference substanceKey={substanceKey} />
    </SheetPage>
  );
}
