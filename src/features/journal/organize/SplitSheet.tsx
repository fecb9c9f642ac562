import Split from 'lucide-react-native/icons/split';
import { useMemo, type ReactNode } from 'react';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { UsageTypeRow } from '../../../components/usageType/UsageTypeButton';
import {
  getIngestionSpan,
  isLongExperience,
  type DatedExperience,
} from '../../../domain/journal/datedRecords';
import { groupBySubstance } from '../../../domain/journal/groupBySubstance';
import { getSplit } from '../../../domain/organize/splitExperience';
import { DAY_MS } from '../../../domain/time/durations';
import { getDurationMs } from '../../../domain/time/timeRange';
import { formatEntryCounts } from '../../../locale/experienceTitle';
import { splitExperience } from '../../../state/organizeActions';
import { useFormatter, useStore, useStoreState } from '../../../state/StoreContext';
import { Card, CardList } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { ListRow } from '../../../ui/lists/ListRow';
import { Footnote } from '../../../ui/Section';
import { Sheet } from '../../../ui/sheet/Sheet';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { SheetPage } from '../../../ui/sheet/SheetPage';
import { useOrganizeAction } from './useOrganizeAction';

export interface SplitProps {
  experience: DatedExperience;
  onSplit: () => void;
}

export function SplitSheet({ experience, onSplit }: SplitProps): ReactNode {
  const store = useStore();
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const { segments, logGroups } = useMemo(
    () => getSplit(journal, experience),
    [journal, experience],
  );
  const canSplit = segments.length > 1 || logGroups.length > 0;
  const resultText = formatEntryCounts(
    { experienceCount: segments.length, dailyLogCount: logGroups.length },
    formatter,
  );
  const [saveSplit, { isPending }] = useOrganizeAction(`Split into ${resultText}`, async () => {
    const undoSplit = await splitExperience(store, experience.record.id);
    onSplit();
    return undoSplit;
  });

  return (
    <Sheet isFullHeight>
      <SheetPage
        title="Split by day"
        footer={
          <Button label="Split" isDisabled={!canSplit} isPending={isPending} onPress={saveSplit} />
        }
      >
        <Card
          title={canSplit ? resultText : 'Nothing to split'}
          description="Everyday substances and medication go into the daily logs. The rest forms one experience a day, which can run past midnight."
        />
        <CardList>
          {groupBySubstance(experience.ingestions, journal.catalog).map(
            ({ substanceKey, name, ingestions }) => (
              <UsageTypeRow
                key={substanceKey}
                substanceKey={substanceKey}
                content={{
                  leading: <SubstanceDot substanceKey={substanceKey} />,
                  label: name,
                  description: formatter.formatCount(ingestions.length, 'dose'),
                }}
              />
            ),
          )}
        </CardList>
        <Footnote>
          The title, notes and rating stay with the first day. A day with a note stays an
          experience.
        </Footnote>
      </SheetPage>
    </Sheet>
  );
}

/** Offers the split for an experience that has absorbed several days. */
export function LongExperienceRow({ experience, onSplit }: SplitProps): ReactNode {
  const openSheet = useOpenSheet();
  const formatter = useFormatter();
  const spanMs = getDurationMs(getIngestionSpan(experience));
  return (
    isLongExperience(experience) && (
      <CardList>
        <ListRow
          icon={Split}
          label="Split by day"
          description={`This experience spans ${formatter.formatCount(Math.ceil(spanMs / DAY_MS), 'day')}.`}
          onPress={() => openSheet(<SplitSheet experience={experience} onSplit={onSplit} />)}
        />
      </CardList>
    )
  );
}
