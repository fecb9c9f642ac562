import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { Button } from '../../ui/controls/Button';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet, useOpenSheet } from '../../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../../ui/sheet/SheetPage';

export interface Question<Value> {
  title: string;
  content: ReactNode;
  options: readonly ({ value: Value } & Pick<ComponentProps<typeof Button>, 'label' | 'variant'>)[];
}

function ChoiceSheet<Value extends string>({
  title,
  content,
  options,
  onAnswer,
}: Question<Value> & { onAnswer: (value: Value | null) => void }): ReactNode {
  const { closeSheet } = useCurrentSheet();
  // Cancel, Back, the backdrop and a drag all end in an unmount.
  useEffect(() => () => onAnswer(null), [onAnswer]);

  function selectOption(value: Value): void {
    closeSheet();
    onAnswer(value);
  }

  return (
    <Sheet>
      <FittedSheetPage title={title}>
        {content}
        <Column gap="sm">
          {options.map(({ value, ...button }) => (
            <Button key={value} {...button} onPress={() => selectOption(value)} />
          ))}
        </Column>
      </FittedSheetPage>
    </Sheet>
  );
}

/** Asks in a sheet, which unlike an alert can show journal content. Null means canceled. */
export function useRequestChoice(): <Value extends string>(
  question: Question<Value>,
) => Promise<Value | null> {
  const openSheet = useOpenSheet();
  return (question) =>
    new Promise((resolve) => openSheet(<ChoiceSheet {...question} onAnswer={resolve} />));
}
