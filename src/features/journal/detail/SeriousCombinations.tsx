import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { CombinationNotices } from '../../../components/combinations/CombinationNotices';
import { SEVERITY_STYLES } from '../../../components/combinations/severityStyles';
import type { CombinationNotice } from '../../../domain/combinations/checkCombinations';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import { Touchable } from '../../../ui/controls/Touchable';
import { Notice } from '../../../ui/feedback/Notice';
import { Icon } from '../../../ui/graphics/Icon';
import { Sheet } from '../../../ui/sheet/Sheet';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../../../ui/sheet/SheetPage';
import { TONES } from '../../../ui/theme/tones';

const SERIOUS_SEVERITIES = ['dangerous', 'unsafe'] as const;

function CombinationsSheet({ ingestions }: { ingestions: readonly Ingestion[] }): ReactNode {
  return (
    <Sheet>
      <FittedSheetPage title="Combinations" isReadOnly>
        <CombinationNotices ingestions={ingestions} />
      </FittedSheetPage>
    </Sheet>
  );
}

interface SeriousCombinationsProps {
  ingestions: readonly Ingestion[];
  notices: readonly CombinationNotice[];
}

/** Names the pairs of each serious severity in one short banner, which opens the full notices. */
export function SeriousCombinations({ ingestions, notices }: SeriousCombinationsProps): ReactNode {
  const openSheet = useOpenSheet();
  return SERIOUS_SEVERITIES.map((severity) => {
    const { label, icon, tone } = SEVERITY_STYLES[severity];
    const pairNames = notices
      .filter(({ interaction }) => interaction.severity === severity)
      .map(({ name, otherName }) => `${name} + ${otherName}`);
    return (
      pairNames.length > 0 && (
        <Touchable
          key={severity}
          onPress={() => openSheet(<CombinationsSheet ingestions={ingestions} />)}
        >
          <Notice tone={tone} icon={icon} title={`${label}: ${pairNames.join(', ')}`}>
            <Icon icon={ChevronRight} color={TONES[tone].foreground} />
          </Notice>
        </Touchable>
      )
    );
  });
}
