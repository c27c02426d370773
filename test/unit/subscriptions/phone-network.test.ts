import { phoneNetwork } from '@/services/network/phone-network';

const mockState = { type: 'wifi', isConnected: true };

// netinfo's JavaScript runs unmodified; only its iOS native module is replaced.
jest.mock('react-native', () => {
  const RNCNetInfo = { configure: () => undefined, getCurrentState: async () => ({ ...mockState }) };
  return {
    Platform: { OS: 'ios' },
    NativeModules: { RNCNetInfo },
    TurboModuleRegistry: { get: () => RNCNetInfo, getEnforcing: () => RNCNetInfo },
    NativeEventEmitter: jest.fn(() => ({ addListener: () => ({ remove: () => undefined }) })),
  };
});

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected network request.'));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s from the OS gives isOnline %s', async (isConnected, expected) => {
  mockState.isConnected = isConnected;
  expect(await phoneNetwork.isOnline()).toBe(expected);
});

test('no reachability request is sent', async () => {
  mockState.isConnected = true;
  await phoneNetwork.isOnline();
  expect(fetchSpy).not.toHaveBeenCalled();
});
