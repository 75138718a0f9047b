import type { EditorInfo } from '../services/editor';
import type { ImageSource } from '../services/images';
import type { Services } from '../services/services';

export type ImagePasteResult = 'committed' | 'rejected' | 'unreadable';

function matchesMimePattern(mimeType: string, pattern: string): boolean {
  const parts = mimeType.toLowerCase().split('/');
  return pattern
    .toLowerCase()
    .split('/')
    .every((part, index) => part === '*' || part === parts[index]);
}

export function acceptsMimeType(
  field: Pick<EditorInfo, 'contentMimeTypes'> | null,
  mimeType: string,
): boolean {
  return (field?.contentMimeTypes ?? []).some(pattern =>
    matchesMimePattern(mimeType, pattern),
  );
}

/** Offers the image to the host field. It is not decrypted for a host that does not accept its type. */
export async function pasteImage(
  { editor, images }: Services,
  source: ImageSource,
): Promise<ImagePasteResult> {
  const field = editor.info.getState();
  if (field === null || !acceptsMimeType(field, source.mimeType)) {
    return 'rejected';
  }
  return images.commitImage(field.editorId, source).catch(() => 'unreadable');
}
