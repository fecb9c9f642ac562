import { showErrorToast } from '../../ui/feedback/toast';

/** For a screen's form: the invalid field can be scrolled out of view, while Save is visible. */
export function reportInvalidForm(): void {
  showErrorToast('Not saved. Check the marked field.');
}
