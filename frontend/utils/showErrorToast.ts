import { showToast } from '../stores/toastStore';
import { getErrorMessage } from './getErrorMessage';

export function showErrorToast(error: Error): void {
  showToast(getErrorMessage(error), 'error');
}
