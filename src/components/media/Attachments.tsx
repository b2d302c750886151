import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { describeFile, isImage } from '@/domain/records';
import type { MediaRef } from '@/network/generated';
import type { LocalFile } from '@/platform/files';

import { MediaImage } from './MediaImage';

const TILE_SIZE = 104;

/** `laterPhotos` are shown as the pages that follow the file's own. */
export function openMediaViewer({ id, pageCount }: MediaRef, laterPhotos: MediaRef[] = []): void {
  const laterIds = laterPhotos.map((photo) => photo.id).join(',');
  router.push({ pathname: '/media/[mediaId]', params: { mediaId: id, pageCount, laterIds } });
}

function DocumentFace({ name }: { name: string }) {
  return (
    <>
      <Icon name="document-text" size={26} />
      <Text variant="footnote" align="center" numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </>
  );
}

interface StoredAttachmentsProps {
  attachments: MediaRef[];
  justify?: ViewStyle['justifyContent'];
}

/** Uploaded files as tiles that open the viewer. */
export function StoredAttachments({ attachments, justify = 'flex-end' }: StoredAttachmentsProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  if (attachments.length === 0) return null;
  return (
    <Row wrap gap="sm" justify={justify}>
      {attachments.map((media) => (
        <Touchable
          key={media.id}
          aria-label={t('open', { name: describeFile(media) })}
          disabled={media.pageCount === 0}
          onPress={() => openMediaViewer(media)}
          style={[styles.tile, { width: TILE_SIZE, height: TILE_SIZE }]}
        >
          {isImage(media.mime) && media.pageCount > 0 ? (
            <MediaImage mediaId={media.id} style={styles.image} />
          ) : (
            <DocumentFace name={describeFile(media)} />
          )}
        </Touchable>
      ))}
    </Row>
  );
}

export function LocalFileTile({ file, size = TILE_SIZE }: { file: LocalFile; size?: number }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={file.name}
      style={[styles.tile, { width: size, height: size }]}
    >
      {isImage(file.mimeType) ? (
        <Image source={file.uri} accessibilityLabel="" style={styles.image} />
      ) : (
        <DocumentFace name={file.name} />
      )}
    </View>
  );
}

/** The files of a message that is not sent yet. */
export function LocalAttachments({ files }: { files: LocalFile[] }) {
  if (files.length === 0) return null;
  return (
    <Row wrap gap="sm" justify="flex-end">
      {files.map((file, index) => (
        <LocalFileTile key={index} file={file} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    opacity: 1,
  },
  image: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
