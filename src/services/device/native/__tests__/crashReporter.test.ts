const FIREBASE_APP = { appConfig: { name: '[DEFAULT]' }, options: { projectId: 'inkloom' } };

/** Starts the reporter in a new module registry. `report` is the first one that reaches native code. */
function startReporter({ firebaseApps = [FIREBASE_APP], isDebug = false } = {}) {
  jest.resetModules();
  jest.replaceProperty(globalThis, '__DEV__', isDebug);
  const { NativeModules } = require('react-native');
  const report = new Promise(resolve => {
    NativeModules.NativeRNFBTurboCrashlytics = {
      getConstants: () => ({
        isCrashlyticsCollectionEnabled: true,
        isErrorGenerationOnJSCrashEnabled: true,
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled: false,
      }),
      setAttribute: async () => null,
      recordErrorPromise: async error => resolve({ ...error, isFatal: false }),
      crashWithStackPromise: async error => resolve({ ...error, isFatal: true }),
    };
  });
  NativeModules.NativeRNFBTurboApp = {
    getConstants: () => ({ NATIVE_FIREBASE_APPS: firebaseApps }),
    addListener() {},
    removeListeners() {},
  };
  const { recordError, startCrashReporter } = require('../crashReporter');
  startCrashReporter();
  return { recordError, report };
}

const defaultHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();
globalThis.HermesInternal = { enablePromiseRejectionTracker };

beforeEach(() => ErrorUtils.setGlobalHandler(defaultHandler));

test('recordError sends a redacted non-fatal report', async () => {
  const { recordError, report } = startReporter();

  recordError(new Error('No account for ana@example.com'));

  expect(await report).toMatchObject({ message: 'No account for <email>', isFatal: false });
});

test('a report starts at the function that created the error', async () => {
  const { recordError, report } = startReporter();
  const createError = () => new Error('Failed');

  recordError(createError());

  expect((await report).frames[0].fn).toBe('createError');
});

test('an uncaught error is sent as a redacted fatal report', async () => {
  const { report } = startReporter();

  ErrorUtils.reportFatalError(new Error('No account for ana@example.com'));

  expect(await report).toMatchObject({ message: 'No account for <email>', isFatal: true });
});

test('an unhandled rejection is sent as a non-fatal report', async () => {
  const { report } = startReporter();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, new Error('Failed'));

  expect(await report).toMatchObject({ message: 'Failed', isFatal: false });
});

describe.each([
  ['a build without Firebase configuration', { firebaseApps: [] }],
  ['a debug build', { isDebug: true }],
])('%s', (_name, options) => {
  test("keeps React Native's error handler", () => {
    startReporter(options);

    expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
  });

  test('logs a recorded error to the console', () => {
    const { recordError } = startReporter(options);
    const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const error = new Error('Failed');

    recordError(error);

    expect(logError.mock.lastCall[0]).toBe(error);
  });
});
