import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardList } from '../../ui/Card';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { ListRow } from '../../ui/lists/ListRow';
import { RadioRow } from '../../ui/lists/RadioRow';
import { Footnote } from '../../ui/Section';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet, useOpenSheet } from '../../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../../ui/sheet/SheetPage';
import { useSaveAction } from '../actions/useAsyncAction';

interface OptionSheetProps<Value> {
  title: string;
  footnote?: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onSave: (value: Value) => void | Promise<void>;
}

export function OptionSheet<Value>({
  title,
  footnote,
  options,
  value,
  onSave,
}: OptionSheetProps<Value>): ReactNode {
  const { closeSheet } = useCurrentSheet();
  const [saveOption, { errorMessage }] = useSaveAction(async (selectedValue: Value) => {
    await onSave(selectedValue);
    closeSheet();
  });
  return (
    <Sheet>
      <FittedSheetPage title={title}>
        {errorMessage !== null && <ErrorNotice message={errorMessage} />}
        <View role="radiogroup" aria-label={title}>
          <CardList>
            {options.map((option) => (
              <RadioRow
                key={option.label}
                label={option.label}
                description={option.description}
                isSelected={option.value === value}
                onPress={() => saveOption(option.value)}
              />
            ))}
          </CardList>
        </View>
        {footnote !== undefined && <Footnote>{footnote}</Footnote>}
      </FittedSheetPage>
    </Sheet>
  );
}

/** Shows the selected option of a setting, and opens a sheet to change it. */
export function OptionRow<Value extends string | number | null>({
  icon,
  ...setting
}: OptionSheetProps<Value> & { icon: LucideIcon }): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <ListRow
      icon={icon}
      label={setting.title}
      value={setting.options.find(({ value }) => value === setting.value)?.label}
      onPress={() => openSheet(<OptionSheet {...setting} />)}
    />
  );
}
