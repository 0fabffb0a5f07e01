import { useMemo } from 'react';
import { toApiError } from '../services/api/apiError';
import { useAppDispatch } from '../store/hooks';
import { showToast, type Toast } from '../store/toastSlice';

interface ToastActions {
  showToast: (message: string, tone?: Toast['tone']) => void;
  /** Shows the message of a failed request. */
  showError: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      showToast: (message, tone = 'success') => void dispatch(showToast(message, tone)),
      showError: error => void dispatch(showToast(toApiError(error).message, 'error')),
    }),
    [dispatch],
  );
}
