import { describeError } from '@/locales/describeError';
import { showToast } from '@/stores/toastStore';

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), tone: 'error' });
}
