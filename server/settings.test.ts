import { readSettings } from './settings';

test('by default the server listens on loopback and trusts no proxy', () => {
  const { HOST, TRUSTED_PROXIES } = readSettings({});
  expect([HOST, TRUSTED_PROXIES]).toEqual(['127.0.0.1', undefined]);
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['RATE_LIMIT', '0'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});
