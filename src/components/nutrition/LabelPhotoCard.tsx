import { useTranslation } from 'react-i18next';

import { useFilePicker } from '@/components/media/useFilePicker';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useReadLabel } from '@/hooks/useNutritionScans';
import type { PetResponse } from '@/network/generated';
import type { FileSource } from '@/platform/files';

interface LabelPhotoCardProps {
  pet: PetResponse;
  onRead: (ingredientsText: string) => void;
}

export function LabelPhotoCard({ pet, onRead }: LabelPhotoCardProps) {
  const { t } = useTranslation('nutrition');
  const { pickFiles, dialogs } = useFilePicker();
  const readLabel = useReadLabel();

  async function readPhoto(source: FileSource) {
    const [photo] = await pickFiles(source);
    if (photo) readLabel.mutate(photo, { onSuccess: (result) => onRead(result.ingredientsText) });
  }

  return (
    <>
      <Card>
        <Row>
          <PetAvatar pet={pet} size={48} />
          <Column fill>
            <Text role="heading" variant="heading">
              {t('form.heading', { name: pet.name })}
            </Text>
          </Column>
        </Row>
        <Text variant="note" color="textMuted">
          {t('form.intro', { name: pet.name })}
        </Text>
        <Column gap="xs">
          <Button
            variant="secondary"
            icon="camera"
            label={t(readLabel.isPending ? 'form.reading' : 'form.takePhoto')}
            isLoading={readLabel.isPending}
            onPress={() => void readPhoto('camera')}
          />
          <Button
            variant="text"
            icon="images-outline"
            label={t('form.choosePhoto')}
            isDisabled={readLabel.isPending}
            onPress={() => void readPhoto('library')}
          />
        </Column>
        {dialogs}
      </Card>
      <ErrorNotice error={readLabel.error} />
      {readLabel.isSuccess && <Notice icon="create-outline">{t('form.checkText')}</Notice>}
    </>
  );
}
