import NetInfo from '@react-native-community/netinfo';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DeviceService, InputMethodService } from '../services/device';
import type { ReadonlyStore } from '../services/store';
import { createNativeStore } from './native-store';
import { NativeDevice } from './specs/NativeDevice';
import { NativeInputMethod } from './specs/NativeInputMethod';

/** True until Android reports that there is no connection. */
function createOnlineStore(): ReadonlyStore<boolean> {
  // NetInfo's reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState(isConnected !== false),
  );
  return store;
}

function createScreenReaderStore(): ReadonlyStore<boolean> {
  const store = createStore<boolean>(() => false);
  const setEnabled = (isEnabled: boolean) => store.setState(isEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
  AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  return store;
}

export function createDeviceService(): DeviceService {
  return {
    appVersion: NativeDevice.getAppVersion(),
    locales: NativeDevice.getLocales(),
    isOnline: createOnlineStore(),
    isScreenReaderEnabled: createScreenReaderStore(),
    isCompanionFocused: createNativeStore(
      () => NativeDevice.isCompanionFocused(),
      listener => NativeDevice.onCompanionFocusChange(listener),
    ),
    canDrawGlyphs: texts => NativeDevice.canDrawGlyphs(texts),
  };
}

export function createInputMethodService(): InputMethodService {
  return {
    getStatus: () => NativeInputMethod.getStatus(),
    openSettings: () => NativeInputMethod.openSettings(),
    showPicker: () => NativeInputMethod.showPicker(),
  };
}
