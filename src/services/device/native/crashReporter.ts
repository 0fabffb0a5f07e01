import { getCrashlytics, recordError as sendError } from '@react-native-firebase/crashlytics';

export function recordError(error: Error): void {
  sendError(getCrashlytics(), error);
}
