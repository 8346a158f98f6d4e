import { EXAMPLE_ENVIRONMENT, readBuildEnvironment } from './build-environment';

const RELEASE_ENVIRONMENT = { ...EXAMPLE_ENVIRONMENT, NODE_ENV: 'production' };

test.each(Object.keys(EXAMPLE_ENVIRONMENT))('a release without %s fails and names it', (name) => {
  expect(() => readBuildEnvironment({ ...RELEASE_ENVIRONMENT, [name]: undefined })).toThrow(name);
});

test('a debug build needs no variable', () => {
  expect(readBuildEnvironment({}).serverUrl).toBe(EXAMPLE_ENVIRONMENT.TULAY_SERVER_URL);
});

test('refuses a server without HTTPS, also in a debug build', () => {
  expect(() => readBuildEnvironment({ TULAY_SERVER_URL: 'http://example.com' })).toThrow('https://');
});

test('removes the trailing slash of the server URL', () => {
  const { serverUrl } = readBuildEnvironment({ TULAY_SERVER_URL: 'https://example.com/tulay/' });
  expect(serverUrl).toBe('https://example.com/tulay');
});
