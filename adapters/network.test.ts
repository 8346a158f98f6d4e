import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

it.each([
  [{ type: 'none', isConnected: false, details: null }, 'offline'],
  [{ type: 'cellular', isConnected: true, details: { isConnectionExpensive: true } }, 'metered'],
  [{ type: 'wifi', isConnected: true, details: { isConnectionExpensive: true } }, 'metered'],
  [{ type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } }, 'unmetered'],
  [{ type: 'unknown', isConnected: null, details: null }, 'unmetered'],
])('maps %j to %s', async (state, expectedType) => {
  (NetInfo.fetch as jest.Mock).mockResolvedValue(state);
  expect(await network.getConnectionType()).toBe(expectedType);
});
