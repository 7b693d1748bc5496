import { toConnectionType } from './connectionType';

test.each([
  [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, 'wifi'],
  [{ type: 'ETHERNET', isConnected: true }, 'wifi'],
  [{ type: 'CELLULAR', isConnected: true }, 'cellular'],
  [{ type: 'VPN', isConnected: true }, 'cellular'],
  [{ type: 'UNKNOWN', isConnected: true }, 'cellular'],
  [{ type: 'UNKNOWN', isConnected: false }, 'none'],
  [{ type: 'NONE', isConnected: false }, 'none'],
])('maps %j to %s', (state, expected) => {
  expect(toConnectionType(state)).toBe(expected);
});
