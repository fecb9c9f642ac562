import type { LucideIcon } from 'lucide-react-native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { SubstanceDot } from '../../components/substance/SubstanceDot';
import { includesEntry } from '../../domain/pins/pins';
import type { PinnedDose } from '../../domain/schemas/pin';
import { toSubstanceKey } from '../../domain/schemas/substanceRef';
import { getNameAfterSave } from '../../domain/substances/brandNames';
import { capitalizeText } from '../../lib/text/transformText';
import { formatPinnedDose } from '../../locale/pinLabels';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { CardList } from '../../ui/Card';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/graphics/Icon';
import { RowContent } from '../../ui/lists/ListRow';
import { Section } from '../../ui/Section';
import { listEarlierDoses } from './earlierDoses';

interface DoseRowProps extends PropsWithChildren {
  dose: PinnedDose;
  /** The verb that starts the accessible name. */
  actionLabel: string;
  onPress: () => void;
}

export function DoseRow({ dose, actionLabel, onPress, children }: DoseRowProps): ReactNode {
  const formatter = useFormatter();
  const name = useStoreState(({ journal }) => getNameAfterSave(journal, dose));
  const doseText = useStoreState(({ journal }) => formatPinnedDose(journal, dose, formatter));
  const description = `${doseText} · ${capitalizeText(dose.route)}`;
  return (
    <Touchable aria-label={`${actionLabel} ${name}, ${description}`} onPress={onPress}>
      <RowContent
        leading={<SubstanceDot substanceKey={toSubstanceKey(dose.substanceRef)} />}
        label={name}
        description={description}
      >
        {children}
      </RowContent>
    </Touchable>
  );
}

interface EarlierEntriesProps extends Pick<DoseRowProps, 'actionLabel'> {
  icon: LucideIcon;
  excludedDoses: readonly PinnedDose[];
  onSelect: (dose: PinnedDose) => void;
}

export function EarlierEntries({
  icon,
  actionLabel,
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
            <DoseRow
              key={dose.id}
              dose={dose}
              actionLabel={actionLabel}
              onPress={() => onSelect(dose)}
            >
              <Icon icon={icon} />
            </DoseRow>
          ))}
        </CardList>
      </Section>
    )
  );
}
