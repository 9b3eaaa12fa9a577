import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThumbnail } from '@/hooks/useThumbnail';
import { RADIUS, useTheme } from '@/theme';
import { Icon } from '../primitives/Icon';

interface ThumbnailProps {
  imageUrl: string;
  size: number;
  radius?: number;
}

/** A decorative square preview. It keeps its size while loading and when broken, so rows never shift. */
export const Thumbnail = memo(function Thumbnail({
  imageUrl,
  size,
  radius = RADIUS.tile,
}: ThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const { uri, reportLoadError } = useThumbnail(imageUrl);
  return (
    <View
      aria-hidden
      testID={uri === null ? 'thumbnail-missing' : 'thumbnail'}
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: radius, backgroundColor: colors.inset },
      ]}
    >
      {uri === null && <Icon name="image-outline" size={Math.round(size / 3)} color="muted" />}
      {uri ? (
        <Image
          source={uri}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          onError={reportLoadError}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
});
