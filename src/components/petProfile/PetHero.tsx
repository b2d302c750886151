import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { FileSourceSheet } from '@/components/media/FileSourceSheet';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useSheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { formatPetSummary } from '@/domain/pets';
import { useSetPetPhoto } from '@/hooks/usePetProfile';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import type { PetResponse } from '@/network/generated';
import type { LocalFile } from '@/platform/files';

const AVATAR_SIZE = 104;

export function PetHero({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('pets');
  const styles = useStyles();
  const weightUnit = useWeightUnit();
  const isActive = pet.status === 'active';
  return (
    <Card variant="hero" style={styles.card}>
      {isActive ? <PhotoButton pet={pet} /> : <PetAvatar pet={pet} size={AVATAR_SIZE} />}
      <Column gap="xs" style={styles.texts}>
        <Text role="heading" variant="title" color="onHero" align="center">
          {pet.name}
        </Text>
        {isActive && (
          <Text color="onHeroMuted" align="center">
            {formatPetSummary(pet, weightUnit)}
          </Text>
        )}
      </Column>
      {!isActive && <Badge tone="hero" icon="archive" label={t('archived')} />}
    </Card>
  );
}

function PhotoButton({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('petProfile');
  const { colors } = useTheme();
  const styles = useStyles();
  const sheet = useSheet();
  const { mutate, isPending } = useSetPetPhoto(pet.id);
  const setPhoto = (file: LocalFile | null) => mutate(file, { onError: showErrorToast });
  const label = t(pet.photoId ? 'photo.change' : 'photo.add', { name: pet.name });
  return (
    <>
      <Touchable
        aria-label={isPending ? t('photo.saving') : label}
        disabled={isPending}
        onPress={sheet.open}
      >
        <PetAvatar pet={pet} size={AVATAR_SIZE} />
        <View style={styles.cameraBadge}>
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors.heroSurface} />
          ) : (
            <Icon name="camera" size={18} color="heroSurface" />
          )}
        </View>
      </Touchable>
      <FileSourceSheet
        sheet={sheet}
        title={t('photo.title', { name: pet.name })}
        onPick={([file]) => setPhoto(file)}
      >
        {pet.photoId && (
          <Button
            variant="dangerText"
            label={t('photo.remove')}
            onPress={() => sheet.closeAndRun(() => setPhoto(null))}
          />
        )}
      </FileSourceSheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  texts: { alignSelf: 'stretch' },
  cameraBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.heroSurface,
    backgroundColor: colors.onHero,
  },
}));
