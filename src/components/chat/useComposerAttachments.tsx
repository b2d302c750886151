import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LocalFileTile } from '@/components/media/Attachments';
import { FileSourceSheet } from '@/components/media/FileSourceSheet';
import { useFilePicker } from '@/components/media/useFilePicker';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_ATTACHMENT_COUNT } from '@/config/limits';
import { useTheme } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';
import type { LocalFile } from '@/platform/files';

const PREVIEW_SIZE = 76;

interface Attachment {
  file: LocalFile;
  /** True when it was picked with the document button. */
  isDocument: boolean;
}

/** The files of the message being written, with the `buttons` that add and `previews` that list them. */
export function useComposerAttachments() {
  const { t } = useTranslation('media');
  const photoSheet = useSheet();
  const { pickFiles, dialogs } = useFilePicker();
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const freeCount = MAX_ATTACHMENT_COUNT - attachments.length;

  function addFiles(files: LocalFile[], isDocument: boolean) {
    const added = files.map((file) => ({ file, isDocument }));
    setAttachments((current) => [...current, ...added].slice(0, MAX_ATTACHMENT_COUNT));
  }

  async function pickDocuments() {
    addFiles(await pickFiles('document', freeCount), true);
  }

  const showLimit = () => showToast(t('attach.limit', { count: MAX_ATTACHMENT_COUNT }), 'info');

  const buttons = (
    <>
      <IconButton
        icon="camera-outline"
        tone="plain"
        label={t('attach.photo')}
        onPress={freeCount > 0 ? photoSheet.open : showLimit}
      />
      <IconButton
        icon="attach"
        tone="plain"
        label={t('attach.document')}
        onPress={freeCount > 0 ? pickDocuments : showLimit}
      />
    </>
  );

  const previews = (
    <>
      {attachments.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.previews}
          contentContainerStyle={styles.previewsContent}
        >
          {attachments.map((attachment, index) => (
            <Preview
              key={index}
              file={attachment.file}
              onRemove={() => setAttachments(attachments.filter((other) => other !== attachment))}
            />
          ))}
        </ScrollView>
      )}
      <FileSourceSheet
        sheet={photoSheet}
        title={t('attach.photo')}
        maxCount={freeCount}
        onPick={(files) => addFiles(files, false)}
      />
      {dialogs}
    </>
  );

  return {
    files: attachments.map(({ file }) => file),
    hasOnlyDocuments: attachments.length > 0 && attachments.every(({ isDocument }) => isDocument),
    clearFiles: () => setAttachments([]),
    buttons,
    previews,
  };
}

function Preview({ file, onRemove }: { file: LocalFile; onRemove: () => void }) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  return (
    <View style={styles.preview}>
      <LocalFileTile file={file} size={PREVIEW_SIZE} />
      <Touchable
        aria-label={t('attach.remove', { name: file.name })}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={[styles.removeMark, { backgroundColor: colors.primary }]}>
          <Icon name="close" size={16} color="onPrimary" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  previews: { flexGrow: 0, flexShrink: 0 },
  previewsContent: { gap: spacing.xs, paddingHorizontal: spacing.md },
  preview: { paddingTop: spacing.sm, paddingRight: spacing.sm },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
  },
  removeMark: { padding: spacing.xs, borderRadius: radii.pill },
});
