import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { CollapsedNotices, OpenNotices } from '../../../components/combinations/CombinationNotices';
import { useCombinationNotices } from '../../../components/combinations/useCombinationNotices';
import { createDayChartModel, type ChartSource } from '../../../components/timeline/chartModel';
import { TimelineChart } from '../../../components/timeline/TimelineChart';
import { CHART_SCREEN_OPTIONS } from '../../../components/timeline/useTimeCursor';
import { listDailyLogIngestions } from '../../../domain/journal/dailyLog';
import { listRecords } from '../../../domain/journal/datedRecords';
import { formatLongDate } from '../../../locale/dateLabels';
import { DAILY_LOG_TITLE } from '../../../locale/experienceTitle';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import type { StackScreenProps } from '../../../navigation/routes';
import { useCloseWhenDeleted } from '../../../navigation/useCloseScreen';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { Row } from '../../../ui/layout';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { MoveSheet } from '../organize/MoveSheet';
import { DetailList } from './DetailList';
import { listDetailRows } from './detailRows';
import { DoseRow } from './DoseRow';
import { DetailHeading } from './headings';
import { SubstanceTotals } from './SubstanceTotals';

export const DAILY_LOG_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  ...CHART_SCREEN_OPTIONS,
  title: '',
};

function DailyLogActions({ firstIngestion: { date }, ingestions }: ChartSource): ReactNode {
  const openSheet = useOpenSheet();
  const openIngestionSheet = useOpenIngestionSheet();
  return (
    <Row gap="sm" align="stretch" canWrap>
      <Button
        variant="secondary"
        isFlexible
        icon={Plus}
        label="Add dose"
        onPress={() => openIngestionSheet({ mode: 'log', entryTarget: { kind: 'dailyLog' }, date })}
      />
      <Button
        variant="secondary"
        isFlexible
        icon={FolderInput}
        label="Move"
        accessibilityLabel="Move ingestions"
        onPress={() => openSheet(<MoveSheet ingestions={ingestions} />)}
      />
    </Row>
  );
}

function DailyLog({ firstIngestion, ingestions }: ChartSource): ReactNode {
  const formatter = useFormatter();
  const { dayStartHour } = formatter;
  const catalog = useStoreState((state) => state.journal.catalog);
  const today = useStoreState((state) => state.today);
  const records = useMemo(() => listRecords(ingestions), [ingestions]);
  const noticeReport = useCombinationNotices(records);
  const chartModel = useMemo(
    () => createDayChartModel({ firstIngestion, ingestions }, dayStartHour, catalog),
    [firstIngestion, ingestions, dayStartHour, catalog],
  );
  const rows = useMemo(
    () => listDetailRows(ingestions, [], dayStartHour),
    [ingestions, dayStartHour],
  );
  return (
    <DetailList
      ingestions={ingestions}
      rows={rows}
      getSectionTitle={() => 'Doses'}
      renderRow={(row) => row.kind === 'doses' && <DoseRow ingestions={row.ingestions} />}
      header={
        <>
          <DetailHeading
            title={DAILY_LOG_TITLE}
            subtitle={formatLongDate(firstIngestion.date, today, formatter)}
          />
          <OpenNotices report={noticeReport} />
          <TimelineChart source={{ firstIngestion, ingestions }} model={chartModel} />
          <DailyLogActions firstIngestion={firstIngestion} ingestions={ingestions} />
          <SubstanceTotals ingestions={ingestions} />
        </>
      }
      footer={<CollapsedNotices report={noticeReport} />}
    />
  );
}

export function DailyLogScreen({ route }: StackScreenProps<'DailyLog'>): ReactNode {
  const { date } = route.params;
  const ingestions = useStoreState(
    useShallow(({ journal }) => listDailyLogIngestions(journal, date)),
  );
  const [firstIngestion] = ingestions;
  useCloseWhenDeleted(firstIngestion === undefined);
  return firstIngestion && <DailyLog firstIngestion={firstIngestion} ingestions={ingestions} />;
}
