import type {
  ClipboardService,
  ClipContent,
  SystemClip,
} from '../../src/services/clipboard';
import type { EditorAttributes } from '../../src/services/editor';
import { createDiskValue, type Disk } from './disk';
import { createEmitter } from './emitter';

interface CopyOptions {
  isSensitive?: boolean;
  isOwn?: boolean;
  /** Epoch milliseconds; the default is now. */
  copiedAt?: number;
}

export function createSystemClipboard(
  disk: Disk,
  getBoundEditor: () => EditorAttributes | null,
) {
  const storedClip = createDiskValue<Omit<SystemClip, 'sourceEditor'> | null>(
    disk,
    'systemClip',
    null,
  );
  const changes = createEmitter();
  // Only the process that saw the copy knows the field.
  let sourceEditor: EditorAttributes | null = null;

  function copy(content: ClipContent, options: CopyOptions = {}): void {
    const copiedAt = Math.max(
      Date.now(),
      (storedClip.read()?.copiedAt ?? 0) + 1,
    );
    storedClip.write({
      content,
      copiedAt,
      isSensitive: false,
      isOwn: false,
      ...options,
    });
    sourceEditor = getBoundEditor();
    changes.emit();
  }

  function copyText(text: string, options?: CopyOptions): void {
    copy({ kind: 'text', text, isCut: false }, options);
  }

  const service: ClipboardService = {
    async readClip(maxTextLength) {
      const clip = storedClip.read();
      if (clip?.content.kind !== 'text') {
        return clip && { ...clip, sourceEditor };
      }
      const { text } = clip.content;
      return {
        ...clip,
        sourceEditor,
        content: {
          kind: 'text',
          text: text.slice(0, maxTextLength),
          isCut: text.length > maxTextLength,
        },
      };
    },
    onClipChange: changes.subscribe,
    writeText: text => copyText(text, { isOwn: true }),
  };

  return {
    service,
    copyText,
    /** `uri` is a `data:` URI, which stands in for the other app's `content:` URI. */
    copyImage(uri: string, options?: CopyOptions): void {
      copy({ kind: 'image', uri, mimeType: 'image/png' }, options);
    },
    /** Fires the change callback without a new copy, as Android sometimes does. */
    repeatCallback: () => changes.emit(),
    getText(): string {
      const content = storedClip.read()?.content;
      return content?.kind === 'text' ? content.text : '';
    },
  };
}
