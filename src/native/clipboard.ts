import type { ClipboardService } from '../services/clipboard';
import { NativeClipboard } from './specs/NativeClipboard';

export function createClipboardService(): ClipboardService {
  return {
    readClip: maxTextLength => NativeClipboard.readClip(maxTextLength),
    onClipChange(listener) {
      const subscription = NativeClipboard.onClipChange(listener);
      return () => subscription.remove();
    },
    writeText: text => NativeClipboard.writeText(text),
  };
}
