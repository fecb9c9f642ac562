import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import type { Services } from '../../../src/services/services';
import { ConfirmDialog } from './ConfirmDialog';
import { DateDialog } from './DateDialog';
import { TimeDialog } from './TimeDialog';

/** Stand-ins for the system alert and pickers, drawn with the app's primitives. */
export function createModalServices(): Pick<Services, 'dialogs' | 'datePicker' | 'ModalHost'> {
  const modalStore = createStore<{ modal: ReactNode }>(() => ({ modal: null }));

  function showModal<Result>(
    renderModal: (onClose: (result: Result) => void) => ReactNode,
  ): Promise<Result> {
    return new Promise((resolve) => {
      const modal = renderModal((result) => {
        modalStore.setState({ modal: null });
        resolve(result);
      });
      modalStore.setState({ modal });
    });
  }

  function ModalHost(): ReactNode {
    return useStore(modalStore).modal;
  }

  return {
    ModalHost,
    dialogs: {
      requestConfirmation: (options) =>
        showModal((onClose) => <ConfirmDialog {...options} onClose={onClose} />),
    },
    datePicker: {
      pickDate: (options) => showModal((onClose) => <DateDialog {...options} onClose={onClose} />),
      pickTime: (initialTime) =>
        showModal((onClose) => <TimeDialog initialTime={initialTime} onClose={onClose} />),
    },
  };
}
