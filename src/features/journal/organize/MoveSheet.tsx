import ListIcon from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import type { EntryTarget } from '../../../domain/schemas/entryTarget';
import { getSubstanceName } from '../../../domain/substances/catalog';
import { formatDose } from '../../../locale/doseLabels';
import { DAILY_LOG_TITLE } from '../../../locale/experienceTitle';
import { formatEntryTime } from '../../../locale/timeLabels';
import { moveIngestions } from '../../../state/organizeActions';
import { useFormatter, useStore, useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { CheckboxRow } from '../../../ui/lists/CheckboxRow';
import { ListRow } from '../../../ui/lists/ListRow';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetListPage } from '../../../ui/sheet/SheetListPage';
import { ExperiencePickerPage } from './ExperiencePickerPage';
import { useOrganizeAction } from './useOrganizeAction';

interface MoveSheetProps {
  /** Those of one experience or daily log, oldest first. */
  ingestions: readonly DatedIngestion[];
}

interface SelectionPageProps extends MoveSheetProps {
  selection: readonly DatedIngestion[];
  onChange: (selection: readonly DatedIngestion[]) => void;
  onConfirm: () => void;
}

function SelectionPage({
  ingestions,
  selection,
  onChange,
  onConfirm,
}: SelectionPageProps): ReactNode {
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const today = useStoreState((state) => state.today);

  function renderRow(ingestion: DatedIngestion): ReactNode {
    const { record } = ingestion;
    return (
      <CheckboxRow
        label={`${getSubstanceName(catalog, record)}, ${formatEntryTime(record.time, formatter)}`}
        description={formatDose(record, formatter)}
        isChecked={selection.includes(ingestion)}
        onChange={(isChecked) =>
          onChange(
            isChecked ? [...selection, ingestion] : selection.filter((item) => item !== ingestion),
          )
        }
      />
    );
  }

  return (
    <SheetListPage
      title="Move ingestions"
      toolbar={
        <CardList>
          <CheckboxRow
            label="Select all"
            isChecked={selection.length === ingestions.length}
            onChange={(isChecked) => onChange(isChecked ? ingestions : [])}
          />
        </CardList>
      }
      items={ingestions}
      getKey={({ record }) => record.id}
      getSectionTitle={({ date }) => formatter.formatRelativeDate(date, today)}
      renderRow={renderRow}
      footer={
        <Button label="Choose where" isDisabled={selection.length === 0} onPress={onConfirm} />
      }
    />
  );
}

interface TargetPageProps {
  origin: DatedIngestion;
  selection: readonly DatedIngestion[];
  onBack: () => void;
}

function TargetPage({ origin, selection, onBack }: TargetPageProps): ReactNode {
  const store = useStore();
  const countText = useFormatter().formatCount(selection.length, 'ingestion');
  const [moveSelection] = useOrganizeAction(`${countText} moved`, (target: EntryTarget) =>
    moveIngestions(store, selection, target),
  );
  return (
    <ExperiencePickerPage
      title="Move to"
      origin={origin}
      onSelect={(experienceId) => moveSelection({ kind: 'experience', experienceId })}
      onBack={onBack}
      toolbar={
        <CardList>
          <ListRow
            icon={Plus}
            label="New experience"
            onPress={() => moveSelection({ kind: 'newExperience' })}
          />
          {!origin.isInDailyLog && (
            <ListRow
              icon={ListIcon}
              label={DAILY_LOG_TITLE}
              onPress={() => moveSelection({ kind: 'dailyLog' })}
            />
          )}
        </CardList>
      }
    />
  );
}

export function MoveSheet({ ingestions }: MoveSheetProps): ReactNode {
  const [selection, setSelection] = useState(ingestions.length === 1 ? ingestions : []);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const [origin] = selection;
  return (
    <Sheet isFullHeight>
      {isConfirmed && origin !== undefined ? (
        <TargetPage origin={origin} selection={selection} onBack={() => setIsConfirmed(false)} />
      ) : (
        <SelectionPage
          ingestions={ingestions}
          selection={selection}
          onChange={setSelection}
          onConfirm={() => setIsConfirmed(true)}
        />
      )}
    </Sheet>
  );
}
