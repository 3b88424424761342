import { store } from '../redux/store';
import { toastShown, type Toast } from '../redux/toast';
import { messageOf } from './ApiError';

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  store.dispatch(toastShown({ message, tone }));
}

export const showFailure = (error: unknown): void => showToast(messageOf(error), 'danger');
