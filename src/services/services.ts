import type { Billing } from './billing';
import type { ClipboardService } from './clipboard';
import type { DeviceService, InputMethodService } from './device';
import type { EditorService } from './editor';
import type { ImageService, ScreenshotService } from './images';
import type { FeedbackService, KeyboardWindowService } from './keyboard-window';
import type { NetworkService } from './network';
import type {
  CipherService,
  DatabaseService,
  DictionaryService,
  PreferenceService,
  SecretService,
} from './storage';

/** Everything that the app needs from the phone. An entry point builds it and hands it in. */
export interface Services {
  /** Null in a build without a billing adapter. */
  billing: Billing | null;
  cipher: CipherService;
  clipboard: ClipboardService;
  database: DatabaseService;
  device: DeviceService;
  dictionaries: DictionaryService;
  editor: EditorService;
  feedback: FeedbackService;
  images: ImageService;
  inputMethod: InputMethodService;
  keyboardWindow: KeyboardWindowService;
  network: NetworkService;
  preferences: PreferenceService;
  screenshots: ScreenshotService;
  secrets: SecretService;
}
