import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { useDeleteAction, type DeleteActionOptions } from './useDeleteAction';

/** Asks before it deletes, and shows a failure above itself. */
export function ConfirmedDeleteButton({
  label,
  ...options
}: DeleteActionOptions & { label: string }): ReactNode {
  const [requestDeletion, { errorMessage }] = useDeleteAction(options);
  return (
    <>
      {errorMessage !== null && <ErrorNotice message={errorMessage} />}
      <Button label={label} variant="destructiveText" icon={Trash} onPress={requestDeletion} />
    </>
  );
}
