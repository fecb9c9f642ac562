import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { CollapsedNotices, OpenNotices } from '../../../components/combinations/CombinationNotices';
import { useCombinationNotices } from '../../../components/combinations/useCombinationNotices';
import { createChartModel } from '../../../components/timeline/chartModel';
import { TimelineChart } from '../../../components/timeline/TimelineChart';
import { CHART_SCREEN_OPTIONS } from '../../../components/timeline/useTimeCursor';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { findExperience } from '../../../domain/journal/snapshot';
import type { StackScreenProps } from '../../../navigation/routes';
import { useCloseScreen, useCloseWhenDeleted } from '../../../navigation/useCloseScreen';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { LongExperienceRow } from '../organize/SplitSheet';
import { DetailList } from './DetailList';
import { listDetailRows } from './detailRows';
import { DoseRow } from './DoseRow';
import { ExperienceActions } from './ExperienceActions';
import { ExperienceHeaderActions } from './ExperienceHeaderActions';
import { ExperienceReflection } from './ExperienceReflection';
import { ExperienceHeading } from './headings';
import { SubstanceTotals } from './SubstanceTotals';
import { TimedNoteRow } from './TimedNoteRow';

function ExperienceDetail({ experience }: { experience: DatedExperience }): ReactNode {
  const { record, ingestions } = experience;
  const closeScreen = useCloseScreen();
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const today = useStoreState((state) => state.today);
  const noticeReport = useCombinationNotices(record.ingestions);
  const chartModel = useMemo(
    () => createChartModel(experience, experience.record.timedNotes, catalog),
    [experience, catalog],
  );
  const rows = useMemo(
    () => listDetailRows(ingestions, record.timedNotes, formatter.dayStartHour),
    [ingestions, record.timedNotes, formatter.dayStartHour],
  );
  return (
    <DetailList
      ingestions={ingestions}
      rows={rows}
      getSectionTitle={({ date }) => formatter.formatRelativeDate(date, today)}
      renderRow={(row) =>
        row.kind === 'doses' ? (
          <DoseRow ingestions={row.ingestions} />
        ) : (
          <TimedNoteRow experience={experience} note={row.note} />
        )
      }
      header={
        <>
          <ExperienceHeading experience={experience} />
          <LongExperienceRow experience={experience} onSplit={closeScreen} />
          <OpenNotices report={noticeReport} />
          <TimelineChart source={experience} model={chartModel} />
          <ExperienceActions experience={record} />
          <SubstanceTotals ingestions={ingestions} />
        </>
      }
      footer={
        <>
          <CollapsedNotices report={noticeReport} />
          <ExperienceReflection experience={experience} />
        </>
      }
    />
  );
}

export function ExperienceDetailScreen({ route }: StackScreenProps<'ExperienceDetail'>): ReactNode {
  const { experienceId } = route.params;
  const experience = useStoreState(({ journal }) => findExperience(journal, experienceId));
  useCloseWhenDeleted(experience === undefined);
  return experience && <ExperienceDetail experience={experience} />;
}

export function getDetailScreenOptions({
  route,
}: StackScreenProps<'ExperienceDetail'>): NativeStackNavigationOptions {
  return {
    ...CHART_SCREEN_OPTIONS,
    title: '',
    headerRight: () => <ExperienceHeaderActions experienceId={route.params.experienceId} />,
  };
}
