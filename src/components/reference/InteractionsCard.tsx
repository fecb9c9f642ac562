import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { isCheckable } from '../../domain/combinations/interactionProfile';
import { listInteractions } from '../../domain/combinations/listInteractions';
import type { Severity } from '../../domain/combinations/rules';
import type { Substance } from '../../domain/substances/substance';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { joinLabelParts } from '../../ui/accessibility/joinLabelParts';
import { CardList } from '../../ui/Card';
import { Touchable } from '../../ui/controls/Touchable';
import { ListRow, RowContent } from '../../ui/lists/ListRow';
import { Footnote, Section } from '../../ui/Section';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { INCOMPLETE_LIST_MESSAGE } from '../combinations/noticeText';
import { InteractionRow, InteractionsSheet } from './InteractionsSheet';
import { summarizeInteractions } from './interactionSummary';

function EmptyRow({ substance }: { substance: Substance }): ReactNode {
  return isCheckable(substance) ? (
    <RowContent label="None listed" />
  ) : (
    <RowContent
      label="Not checked"
      description="Give it a group, or merge it into a reference entry."
    />
  );
}

/** The first risks of each severity. Each row opens the full list. */
export function InteractionsCard({ substance }: { substance: Substance }): ReactNode {
  const formatter = useFormatter();
  const openSheet = useOpenSheet();
  const catalog = useStoreState((state) => state.journal.catalog);
  const loggedDays = useStoreState((state) => state.journal.loggedDays);
  // Checking the whole catalog would delay the first frame of the page.
  const isReady = useDeferredValue(true, false);
  const items = useMemo(
    () => (isReady ? listInteractions(substance, { catalog, loggedDays }) : []),
    [isReady, substance, catalog, loggedDays],
  );
  const { rows, omittedRiskCount } = useMemo(() => summarizeInteractions(items), [items]);
  const [firstRow] = rows;

  function openList(severity: Severity): void {
    openSheet(
      <InteractionsSheet substanceName={substance.name} items={items} initialSeverity={severity} />,
    );
  }

  if (!isReady) {
    return null;
  }
  return (
    <Section
      title="Combinations"
      action={
        firstRow && {
          label: 'All',
          accessibilityLabel: 'All combinations',
          onPress: () => openList(firstRow.severity),
        }
      }
    >
      <CardList>
        {rows.map((row) => (
          <Touchable
            key={row.title}
            aria-label={joinLabelParts([row.title, row.risk, row.sourceText])}
            onPress={() => openList(row.severity)}
          >
            <InteractionRow {...row} />
          </Touchable>
        ))}
        {firstRow !== undefined && omittedRiskCount > 0 && (
          <ListRow
            label={formatter.formatCount(omittedRiskCount, 'more risk')}
            onPress={() => openList(firstRow.severity)}
          />
        )}
        {firstRow === undefined && <EmptyRow substance={substance} />}
      </CardList>
      <Footnote>{INCOMPLETE_LIST_MESSAGE}</Footnote>
    </Section>
  );
}
