import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { useCore } from '../../../core/CoreProvider';

const THUMBNAIL_PIXEL_SIZE = 128;

interface PinThumbnailProps {
  fileName: string;
  mimeType: string;
}

export function PinThumbnail({ fileName, mimeType }: PinThumbnailProps) {
  const { images } = useCore().services;
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    images
      .loadThumbnail(
        { kind: 'stored', fileName, mimeType },
        THUMBNAIL_PIXEL_SIZE,
      )
      .then(setUri, () => setUri(null));
  }, [images, fileName, mimeType]);

  return (
    <View
      aria-hidden
      className="mr-3 h-10 w-10 overflow-hidden rounded-lg bg-control"
    >
      {uri !== null && <Image source={{ uri }} className="flex-1" />}
    </View>
  );
}
