import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError as sendError } from '@react-native-firebase/crashlytics';
import { redactError } from './redactError';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

/** A build without a Firebase configuration file has no app, and `getCrashlytics` throws. */
function isReportingEnabled(): boolean {
  return !__DEV__ && getApps().length > 0;
}

/** Sends uncaught errors and unhandled promise rejections to Crashlytics. */
export function startCrashReporter(): void {
  if (!isReportingEnabled()) {
    return;
  }
  // The first call installs Crashlytics' global error handler.
  getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));
  // Crashlytics tracks only the `promise` package, which React Native does not use on Hermes.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => recordError(reason),
  });
}

export function recordError(error: unknown): void {
  if (isReportingEnabled()) {
    sendError(getCrashlytics(), redactError(error));
  } else {
    console.error(error);
  }
}
