import { useMemo, type ReactNode } from 'react';
import {
  INCOMPLETE_LIST_MESSAGE,
  SEVERITIES,
  type Severity,
} from '../../domain/combinations/interactions';
import {
  filterBySeverity,
  listInteractions,
  type InteractionListItem,
} from '../../domain/combinations/listInteractions';
import { isReferenceSubstance, type Substance } from '../../domain/substances/substance';
import { useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { IconTile } from '../../ui/graphics/IconTile';
import { ListRow, RowContent } from '../../ui/lists/ListRow';
import { Footnote, Section } from '../../ui/Section';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { SEVERITY_STYLES } from '../combinations/severityStyles';
import { InteractionsSheet } from './InteractionsSheet';

const PREVIEW_NAME_COUNT = 4;

function formatPreview(items: readonly InteractionListItem[]): string {
  const names = items.slice(0, PREVIEW_NAME_COUNT).map(({ name }) => name);
  const remainingCount = items.length - names.length;
  return names.join(', ') + (remainingCount > 0 ? ` and ${remainingCount} more` : '');
}

function EmptyRow({ substance }: { substance: Substance }): ReactNode {
  return isReferenceSubstance(substance) || substance.group !== null ? (
    <RowContent label="None listed" />
  ) : (
    <RowContent label="Not checked" description="This substance has no group." />
  );
}

/** One row for each severity, which opens the full list. */
export function InteractionsCard({ substance }: { substance: Substance }): ReactNode {
  const openSheet = useOpenSheet();
  const catalog = useStoreState((state) => state.journal.catalog);
  const ingestions = useStoreState((state) => state.journal.ingestions);
  const items = useMemo(
    () => listInteractions(substance, { catalog, ingestions }),
    [substance, catalog, ingestions],
  );

  function renderSeverityRow(severity: Severity): ReactNode {
    const severityItems = filterBySeverity(items, severity);
    if (severityItems.length === 0) {
      return null;
    }
    const { label, icon, tone } = SEVERITY_STYLES[severity];
    const sheet = (
      <InteractionsSheet substanceName={substance.name} items={items} initialSeverity={severity} />
    );
    return (
      <ListRow
        key={severity}
        leading={<IconTile icon={icon} tone={tone} size={36} />}
        label={label}
        description={formatPreview(severityItems)}
        onPress={() => openSheet(sheet)}
      />
    );
  }

  return (
    <Section title="Combinations">
      <CardList>
        {items.length === 0 ? (
          <EmptyRow substance={substance} />
        ) : (
          SEVERITIES.map(renderSeverityRow)
        )}
      </CardList>
      <Footnote>{INCOMPLETE_LIST_MESSAGE}</Footnote>
    </Section>
  );
}
