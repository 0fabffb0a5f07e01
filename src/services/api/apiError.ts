import { isAxiosError } from 'axios';
import { t } from 'i18next';
import type { ErrorBody } from './generatedApi';

/** `message` is fit to show. Without a response, `status` is null. */
export interface ApiError extends ErrorBody {
  status: number | null;
}

export function createOfflineError(): ApiError {
  return { status: null, code: 'offline', message: t('common.error.offline') };
}

function isErrorBody(value: unknown): value is ErrorBody {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

/** Describes anything that a request can throw or return as its error. */
export function toApiError(error: unknown): ApiError {
  if (isAxiosError<unknown>(error)) {
    const status = error.response?.status ?? null;
    return isErrorBody(error.response?.data)
      ? { ...error.response.data, status }
      : { status, code: 'unreachable', message: t('common.error.unreachable') };
  }
  return isErrorBody(error) && 'status' in error
    ? (error as ApiError)
    : { status: null, code: 'unexpected', message: t('common.error.unexpected') };
}
