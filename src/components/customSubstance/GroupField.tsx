import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { SUBSTANCE_GROUPS, type SubstanceGroup } from '../../domain/schemas/customSubstance';
import { SUBSTANCE_GROUP_LABELS } from '../../domain/substances/groups';
import { CardList } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Footnote, Section } from '../../ui/Section';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet, useOpenSheet } from '../../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../../ui/sheet/SheetPage';
import type { CustomSubstanceForm } from './useCustomSubstanceForm';

function getGroupLabel(group: SubstanceGroup | null): string {
  return group === null ? 'No group' : SUBSTANCE_GROUP_LABELS[group];
}

interface GroupSheetProps {
  selectedGroup: SubstanceGroup | null;
  onSelect: (group: SubstanceGroup | null) => void;
}

function GroupSheet({ selectedGroup, onSelect }: GroupSheetProps): ReactNode {
  const { close } = useCurrentSheet();

  function selectGroup(group: SubstanceGroup | null): void {
    onSelect(group);
    close();
  }

  return (
    <Sheet>
      <FittedSheetPage title="Group">
        <Row role="radiogroup" aria-label="Group" gap="sm" canWrap>
          {[null, ...SUBSTANCE_GROUPS].map((group) => (
            <Chip
              key={getGroupLabel(group)}
              role="radio"
              label={getGroupLabel(group)}
              isSelected={group === selectedGroup}
              onPress={() => selectGroup(group)}
            />
          ))}
        </Row>
      </FittedSheetPage>
    </Sheet>
  );
}

export function GroupField({ control }: Pick<CustomSubstanceForm, 'control'>): ReactNode {
  const openSheet = useOpenSheet();
  const { value, onChange } = useController({ control, name: 'group' }).field;
  return (
    <Section title="Group (optional)">
      <CardList>
        <ListRow
          label={getGroupLabel(value)}
          onPress={() => openSheet(<GroupSheet selectedGroup={value} onSelect={onChange} />)}
        />
      </CardList>
      <Footnote>Only a substance with a group gets combination notices.</Footnote>
    </Section>
  );
}
