import { useConfirm } from '../actions/useConfirm';

export function useConfirmDeleteLastIngestion(): () => Promise<boolean> {
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: 'Delete the whole experience?',
      message: 'This is its only ingestion. Its notes are deleted too.',
      confirmLabel: 'Delete experience',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
}
