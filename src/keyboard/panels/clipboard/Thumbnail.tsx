import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useCore } from '../../../core/CoreProvider';
import type { ImageSource } from '../../../services/images';

const MAX_THUMBNAIL_PIXELS = 480;

interface ThumbnailProps {
  source: ImageSource;
  resizeMode?: 'cover' | 'contain';
}

/** Fills its parent. The decrypted pixels are held only while it is mounted. */
export function Thumbnail({ source, resizeMode = 'cover' }: ThumbnailProps) {
  const { images } = useCore().services;
  // The parent gives each image its own key, so the first source stays valid.
  const [initialSource] = useState(source);
  /** Undefined while loading; null when the image is unreadable. */
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    images
      .loadThumbnail(initialSource, MAX_THUMBNAIL_PIXELS)
      .then(setUri, () => setUri(null));
  }, [images, initialSource]);

  return (
    <View className="absolute inset-0 items-center justify-center">
      {uri === null && <Icon glyph={ImageOff} tone="mutedText" />}
      {typeof uri === 'string' && (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
