import Clock from 'lucide-react-native/icons/clock';
import Merge from 'lucide-react-native/icons/merge';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { MergeConfirmationSheet } from '../../../components/customSubstance/MergeConfirmationPage';
import { UsageTypeRow } from '../../../components/usageType/UsageTypeButton';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import { listEntryMerges } from '../../../domain/substances/mergeSubstance';
import { getShadowingSubstances } from '../../../domain/substances/shadowing';
import {
  getSubstanceKey,
  isReferenceSubstance,
  type Substance,
} from '../../../domain/substances/substance';
import type { SubstanceMerge } from '../../../domain/substances/substanceUsage';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { ListRow, RowContent } from '../../../ui/lists/ListRow';
import { Section } from '../../../ui/Section';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { MergeSheet } from '../MergeSheet';
import { ColorPicker } from './ColorPicker';
import { OwnNameSheet } from './OwnNameSheet';

function LastIngestionRow({ time }: Pick<Ingestion, 'time'>): ReactNode {
  const formatter = useFormatter();
  const nowMs = useStoreState((state) => state.nowMs);
  const isUpcoming = Date.parse(time) > nowMs;
  return (
    <RowContent
      icon={Clock}
      label="Last logged"
      value={isUpcoming ? 'Upcoming' : formatter.formatTimeAgo(time, nowMs)}
    />
  );
}

interface OwnSettingsProps {
  substance: Substance;
  lastIngestion: Ingestion | undefined;
  onMerged: (merge: SubstanceMerge) => void;
}

export function OwnSettings({ substance, lastIngestion, onMerged }: OwnSettingsProps): ReactNode {
  const openSheet = useOpenSheet();
  const substanceKey = getSubstanceKey(substance);
  const customSubstances = useStoreState((state) => state.journal.customSubstances);
  const isShadowed = useStoreState(({ journal }) =>
    getShadowingSubstances(journal).has(substanceKey),
  );
  const merges = listEntryMerges(customSubstances).filter(({ source, target }) =>
    [source, target].map(getSubstanceKey).includes(substanceKey),
  );
  return (
    <Section title="In your journal">
      <CardList>
        {lastIngestion !== undefined && <LastIngestionRow time={lastIngestion.time} />}
        {merges.map(({ source, target }) => (
          <ListRow
            key={source.id}
            icon={Merge}
            label={`Merge your “${source.name}”`}
            description={`Into the reference entry ${target.name}`}
            onPress={() =>
              openSheet(
                <MergeConfirmationSheet source={source} target={target} onMerged={onMerged} />,
              )
            }
          />
        ))}
        {!isReferenceSubstance(substance) && merges.length === 0 && (
          <ListRow
            icon={Merge}
            label="Merge into another substance"
            onPress={() => openSheet(<MergeSheet source={substance} onMerged={onMerged} />)}
          />
        )}
        {isReferenceSubstance(substance) && !isShadowed && (
          <ListRow
            icon={Tag}
            label="Name"
            value={substance.name}
            onPress={() => openSheet(<OwnNameSheet substance={substance} />)}
          />
        )}
        {!isShadowed && <UsageTypeRow substanceKey={substanceKey} />}
        {!isShadowed && <ColorPicker substanceKey={substanceKey} />}
      </CardList>
    </Section>
  );
}
