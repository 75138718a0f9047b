import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { nativeModules } from '../../dev/testing/native-modules';
import { createDeviceService } from './device';

function reportConnection(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

async function startDeviceService() {
  const device = createDeviceService();
  await new Promise(setImmediate);
  return device;
}

test('is online before Android has reported the connection', () => {
  expect(createDeviceService().isOnline.getState()).toBe(true);
});

test('goes offline when the connection is lost', async () => {
  const device = await startDeviceService();

  reportConnection({ type: 'none', isConnected: false });

  expect(device.isOnline.getState()).toBe(false);
});

test('is online on a network that Android could not validate', async () => {
  const device = await startDeviceService();

  reportConnection({
    type: 'wifi',
    isConnected: true,
    isInternetReachable: false,
  });

  expect(device.isOnline.getState()).toBe(true);
});

test('sends no reachability request', async () => {
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue({ status: 204 });
  await startDeviceService();

  reportConnection({ type: 'wifi', isConnected: true });

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('reports a screen reader that was on at the start', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  const device = await startDeviceService();

  expect(device.isScreenReaderEnabled.getState()).toBe(true);
});

test('follows the window focus of the companion', () => {
  const device = createDeviceService();

  nativeModules.KeyglotDevice.onCompanionFocusChange.emit(true);

  expect(device.isCompanionFocused.getState()).toBe(true);
});
