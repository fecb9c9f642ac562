import Blend from 'lucide-react-native/icons/blend';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { NoticeBanners } from '../../../components/combinations/NoticeBanners';
import {
  formatPairNames,
  INCOMPLETE_LIST_MESSAGE,
} from '../../../components/combinations/noticeText';
import { listRecentSubstances } from '../../../domain/journal/recentSubstances';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { getSubstanceKey, type Substance } from '../../../domain/substances/substance';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { Chip } from '../../../ui/controls/Chip';
import { ChipScrollView } from '../../../ui/controls/ChipScrollView';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { Icon } from '../../../ui/graphics/Icon';
import { IconIllustration } from '../../../ui/graphics/IconIllustration';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen/Screen';
import { Footnote } from '../../../ui/Section';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { AddSubstanceSheet } from './AddSubstanceSheet';
import { checkSubstances } from './checkSubstances';

const MAX_NAMED_PAIR_COUNT = 3;

function CheckResults({ substances }: { substances: readonly Substance[] }): ReactNode {
  const formatter = useFormatter();
  const { notices, unlistedPairs, uncheckedNames } = checkSubstances(substances);
  const unlistedText =
    unlistedPairs.length > MAX_NAMED_PAIR_COUNT
      ? `${formatter.formatInteger(unlistedPairs.length)} of these pairs`
      : unlistedPairs.map(formatPairNames).join(' or ');
  return (
    <>
      <NoticeBanners notices={notices} />
      {unlistedPairs.length > 0 && (
        <Card
          title="Not listed does not mean safe"
          description={`This app has no information on ${unlistedText}.`}
        />
      )}
      {uncheckedNames.length > 0 && (
        <Card
          title={`Not checked: ${uncheckedNames.join(', ')}`}
          description="A custom substance is checked only if it has a group."
        />
      )}
      <Footnote>{INCOMPLETE_LIST_MESSAGE} Only pairs are checked, whatever the dose.</Footnote>
    </>
  );
}

export function CombinationCheckScreen(): ReactNode {
  const openSheet = useOpenSheet();
  const journal = useStoreState((state) => state.journal);
  const nowMs = useStoreState((state) => state.nowMs);
  const [selectedKeys, setSelectedKeys] = useState<SubstanceKey[]>([]);
  const recentSubstances = useMemo(() => listRecentSubstances(journal, nowMs), [journal, nowMs]);
  const substances = selectedKeys.flatMap((key) => journal.catalog.get(key) ?? []);
  const suggestions = recentSubstances.filter(
    ({ substanceKey }) => journal.catalog.has(substanceKey) && !selectedKeys.includes(substanceKey),
  );

  function addSubstance(substanceKey: SubstanceKey): void {
    setSelectedKeys((keys) => [...new Set([...keys, substanceKey])]);
  }

  function removeSubstance(substanceKey: SubstanceKey): void {
    setSelectedKeys((keys) => keys.filter((key) => key !== substanceKey));
  }

  const footer = (
    <>
      {suggestions.length > 0 && (
        <ChipScrollView>
          {suggestions.map(({ substanceKey, name }) => (
            <Chip
              key={substanceKey}
              label={name}
              accessibilityLabel={`Add ${name}`}
              leading={<Icon icon={Plus} size={16} />}
              onPress={() => addSubstance(substanceKey)}
            />
          ))}
        </ChipScrollView>
      )}
      <Button
        label="Add a substance"
        onPress={() => openSheet(<AddSubstanceSheet onSelect={addSubstance} />)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Row gap="sm" canWrap>
        {substances.map((substance) => (
          <Chip
            key={getSubstanceKey(substance)}
            label={substance.name}
            accessibilityLabel={`Remove ${substance.name}`}
            trailing={<Icon icon={X} color="secondaryText" size={16} />}
            onPress={() => removeSubstance(getSubstanceKey(substance))}
          />
        ))}
      </Row>
      {substances.length < 2 ? (
        <EmptyState
          illustration={<IconIllustration icon={Blend} />}
          title={substances.length === 0 ? 'Add two substances' : 'Add one more'}
          message="See the risks that are listed for each pair. Nothing is logged."
        />
      ) : (
        <CheckResults substances={substances} />
      )}
    </Screen>
  );
}
