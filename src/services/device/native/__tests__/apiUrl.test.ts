import { transformFileSync } from '@babel/core';
import { runInNewContext } from 'node:vm';

/** Compiles the module under `environment`, as Metro does, and runs it without `process`. */
function buildApiUrl(platform, environment, envName = 'development') {
  jest.replaceProperty(process, 'env', environment);
  const { code } = transformFileSync(require.resolve('../apiUrl'), { envName });
  const exports = {};
  runInNewContext(code, { exports, require: () => ({ Platform: { OS: platform } }) });
  return exports.getApiUrl();
}

afterEach(() => jest.restoreAllMocks());

test('the iOS simulator uses the loopback address', () => {
  expect(buildApiUrl('ios', {})).toBe('http://127.0.0.1:8000');
});

test("the Android emulator uses its alias of the computer's loopback address", () => {
  expect(buildApiUrl('android', {})).toBe('http://10.0.2.2:8000');
});

test.each(['ios', 'android'])('DEV_HOST and API_PORT set the address on %s', platform => {
  const environment = { DEV_HOST: '192.168.1.20', API_PORT: '9000' };

  expect(buildApiUrl(platform, environment)).toBe('http://192.168.1.20:9000');
});

test('a release build uses HTTPS on INKLOOM_API_HOST', () => {
  const environment = { INKLOOM_API_HOST: 'inkloom.example', DEV_HOST: '192.168.1.20' };

  expect(buildApiUrl('android', environment, 'production')).toBe('https://inkloom.example');
});

test.each([undefined, ''])('a release build fails when INKLOOM_API_HOST is %p', host => {
  expect(() => buildApiUrl('ios', { INKLOOM_API_HOST: host }, 'production')).toThrow(
    'A release build requires INKLOOM_API_HOST',
  );
});

test.each(['https://inkloom.example', 'inkloom.example:8443', 'inkloom.example/api'])(
  'a build fails when INKLOOM_API_HOST is %p',
  host => {
    expect(() => buildApiUrl('ios', { INKLOOM_API_HOST: host })).toThrow('no scheme, port or path');
  },
);
