import { showToast } from '../stores/toastStore';
import { getErrorMessage } from './getErrorMessage';

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
