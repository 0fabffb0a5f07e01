import { Platform } from 'react-native';

/** Babel replaces each of these with its value at build time. */
declare const process: {
  env: { INKLOOM_API_HOST?: string; DEV_HOST?: string; API_PORT?: string };
};

// The Android emulator reaches the computer's loopback interface at this address.
const EMULATOR_LOOPBACK_HOST = '10.0.2.2';

/** A release bundle always has INKLOOM_API_HOST. Without it, this is the development server. */
export function getApiUrl(): string {
  if (process.env.INKLOOM_API_HOST) {
    return `https://${process.env.INKLOOM_API_HOST}`;
  }
  const loopbackHost = Platform.OS === 'android' ? EMULATOR_LOOPBACK_HOST : '127.0.0.1';
  return `http://${process.env.DEV_HOST || loopbackHost}:${process.env.API_PORT || 8000}`;
}
