import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { DoseListRow } from '../../components/experience/DoseListRow';
import { includesEntry } from '../../domain/pins/pins';
import type { PinnedDose } from '../../domain/schemas/pin';
import { toSubstanceKey } from '../../domain/schemas/substanceRef';
import { getNameAfterSave } from '../../domain/substances/brandNames';
import { capitalizeText } from '../../lib/text/transformText';
import { formatPinnedDose } from '../../locale/pinLabels';
import { useStoreState } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { CardList } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { listEarlierDoses } from './earlierDoses';

interface PinnedDoseRowProps extends Pick<
  ComponentProps<typeof DoseListRow>,
  'action' | 'onPress' | 'children'
> {
  dose: PinnedDose;
}

export function PinnedDoseRow({ dose, ...props }: PinnedDoseRowProps): ReactNode {
  const name = useStoreState(({ journal }) => getNameAfterSave(journal, dose));
  const doseText = useStoreState(({ journal, formatter }) =>
    formatPinnedDose(journal, dose, formatter),
  );
  return (
    <DoseListRow
      {...props}
      substanceKey={toSubstanceKey(dose.substanceRef)}
      name={name}
      details={[`${doseText} · ${capitalizeText(dose.route)}`]}
    />
  );
}

interface EarlierEntriesProps extends Pick<PinnedDoseRowProps, 'action'> {
  excludedDoses: readonly PinnedDose[];
  onSelect: (dose: PinnedDose) => void;
}

export function EarlierEntries({
  action,
  excludedDoses,
  onSelect,
}: EarlierEntriesProps): ReactNode {
  const history = useJournalHistory();
  const earlierDoses = useMemo(() => listEarlierDoses(history), [history]);
  const doses = earlierDoses.filter((dose) => !includesEntry(history, excludedDoses, dose));
  return (
    doses.length > 0 && (
      <Section title="You logged before">
        <CardList>
          {doses.map((dose) => (
            <PinnedDoseRow
              key={dose.id}
              dose={dose}
              action={action}
              onPress={() => onSelect(dose)}
            />
          ))}
        </CardList>
      </Section>
    )
  );
}
