import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/design/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMediaSource } from '@/hooks/useMedia';
import { onSessionEnd } from '@/stores/sessionStore';

// The cached images are the account's medical records.
onSessionEnd(() => void Image.clearDiskCache());

interface MediaImageProps extends Pick<ImageProps, 'contentFit' | 'contentPosition'> {
  mediaId: string;
  /** Starts at 1. Without it, the thumbnail is shown. */
  pageNumber?: number;
  /** Read by screen readers. Without it, the image is decorative. */
  label?: string;
  /** Shown while the image loads. */
  placeholder?: ReactNode;
  /** Shown if the image cannot be loaded. Defaults to `placeholder`. */
  fallback?: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** An uploaded photo or document page, fetched with the session's token and cached on disk. */
export function MediaImage({
  mediaId,
  pageNumber,
  label,
  placeholder = <Icon name="image-outline" color="textMuted" />,
  fallback = placeholder,
  style,
  ...imageProps
}: MediaImageProps) {
  const styles = useStyles();
  const source = useMediaSource(mediaId, pageNumber);
  const isOnline = useIsOnline();
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const [failure, setFailure] = useState<{ uri: string; wasOnline: boolean } | null>(null);

  // A change of connectivity mounts the image again, which retries the request.
  if (failure?.uri === source.uri && failure.wasOnline === isOnline) {
    return <View style={[styles.frame, style]}>{fallback}</View>;
  }
  return (
    <View style={[styles.frame, style]}>
      {loadedUri !== source.uri && placeholder}
      <Image
        source={source}
        recyclingKey={source.uri}
        accessible={label !== undefined}
        accessibilityLabel={label ?? ''}
        // A page keeps its full resolution for zooming.
        allowDownscaling={pageNumber === undefined}
        onLoad={() => setLoadedUri(source.uri)}
        onError={() => setFailure({ uri: source.uri, wasOnline: isOnline })}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
