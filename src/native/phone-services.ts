import type { Services } from '../services/services';
import { createClipboardService } from './clipboard';
import { createDeviceService, createInputMethodService } from './device';
import { createEditorService } from './editor';
import { createImageService, createScreenshotService } from './images';
import {
  createFeedbackService,
  createKeyboardWindowService,
} from './keyboard-window';
import { createNetworkService } from './network';
import {
  createCipherService,
  createDatabaseService,
  createDictionaryService,
  createPreferenceService,
  createSecretService,
} from './storage';

/**
 * The services of an Android phone. Each adapter forwards only its declared parameters:
 * a TurboModule method throws on an extra argument, such as a press event.
 */
export function createPhoneServices(): Services {
  return {
    billing: null,
    cipher: createCipherService(),
    clipboard: createClipboardService(),
    database: createDatabaseService(),
    device: createDeviceService(),
    dictionaries: createDictionaryService(),
    editor: createEditorService(),
    feedback: createFeedbackService(),
    images: createImageService(),
    inputMethod: createInputMethodService(),
    keyboardWindow: createKeyboardWindowService(),
    network: createNetworkService(),
    preferences: createPreferenceService(),
    screenshots: createScreenshotService(),
    secrets: createSecretService(),
  };
}
