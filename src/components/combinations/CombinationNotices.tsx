import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import type { CombinationNotice } from '../../domain/combinations/checkCombinations';
import type { ExperienceDraft } from '../../domain/schemas/drafts';
import type { Ingestion } from '../../domain/schemas/ingestion';
import { useFormatter } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/graphics/Icon';
import { Column } from '../../ui/layout';
import { RowContent } from '../../ui/lists/ListRow';
import { Footnote } from '../../ui/Section';
import { TONES } from '../../ui/theme/tones';
import { NoticeBanners } from './NoticeBanners';
import { INCOMPLETE_LIST_MESSAGE } from './noticeText';
import { SEVERITY_STYLES } from './severityStyles';
import { useCombinationNotices, type NoticeReport } from './useCombinationNotices';

/** The serious notices, which belong above everything that they concern. */
export function OpenNotices({ report }: { report: NoticeReport }): ReactNode {
  return <NoticeBanners notices={report.openNotices} formatTitle={report.formatTitle} />;
}

interface CollapsibleNoticesProps extends Pick<NoticeReport, 'formatTitle'> {
  label: string;
  /** Most severe first. */
  notices: readonly CombinationNotice[];
}

function CollapsibleNotices({ label, notices, formatTitle }: CollapsibleNoticesProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstNotice] = notices;
  if (firstNotice === undefined) {
    return null;
  }
  const { icon, tone } = SEVERITY_STYLES[firstNotice.interaction.severity];
  return (
    <>
      <CardList>
        <Touchable
          aria-label={label}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <RowContent label={label} leading={<Icon icon={icon} color={TONES[tone].foreground} />}>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" size={18} />
          </RowContent>
        </Touchable>
      </CardList>
      {isExpanded && <NoticeBanners notices={notices} formatTitle={formatTitle} />}
    </>
  );
}

/** The other notices and the limits of the list. Renders nothing unless two substances overlap. */
export function CollapsedNotices({ report }: { report: NoticeReport }): ReactNode {
  const formatter = useFormatter();
  const { hasOverlap, openNotices, seenNotices, uncertainNotices, formatTitle } = report;
  if (!hasOverlap) {
    return null;
  }
  const isUnlisted = openNotices.length + seenNotices.length + uncertainNotices.length === 0;
  return (
    <Column gap="sm">
      <CollapsibleNotices
        label={`${formatter.formatCount(seenNotices.length, 'notice')} for your regular medicines`}
        notices={seenNotices}
        formatTitle={formatTitle}
      />
      <CollapsibleNotices
        label={formatter.formatCount(uncertainNotices.length, 'uncertain combination')}
        notices={uncertainNotices}
        formatTitle={formatTitle}
      />
      <Footnote>
        {isUnlisted && 'This combination isn’t listed. '}
        {INCOMPLETE_LIST_MESSAGE}
      </Footnote>
    </Column>
  );
}

interface CombinationNoticesProps {
  ingestions: readonly Ingestion[];
  draft: ExperienceDraft;
}

/** Both parts, one below the other. */
export function CombinationNotices({ ingestions, draft }: CombinationNoticesProps): ReactNode {
  const report = useCombinationNotices(ingestions, draft);
  return (
    <>
      <OpenNotices report={report} />
      <CollapsedNotices report={report} />
    </>
  );
}
