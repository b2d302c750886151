import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import type { LiveCheck } from '@/hooks/useLiveCheck';

import { AimBrackets, HintPill } from './AimGuide';

/** What is drawn over the camera picture: one hint, and the brackets. */
export function CameraGuide({ check, petName }: { check: LiveCheck; petName: string }) {
  const { t } = useTranslation('liveCheck');
  const { problem, reply } = check;
  return (
    <>
      {problem ? (
        <HintPill icon="alert-circle" text={t(`hints.${problem}`)} />
      ) : (
        <HintPill icon="scan" text={reply?.aim ?? t('defaultAim', { name: petName })} />
      )}
      <AimBrackets />
    </>
  );
}

interface PhotoGuideProps {
  check: LiveCheck;
  petName: string;
  photoUri: string | null;
  onChoose: () => void;
}

/** Replaces the camera: the owner's photo, or the button that adds one. */
export function PhotoGuide({ check, petName, photoUri, onChoose }: PhotoGuideProps) {
  const { t } = useTranslation('liveCheck', { keyPrefix: 'photo' });
  const styles = useStyles();
  const { problem, phase } = check;
  return (
    <>
      {photoUri && problem && <HintPill icon="alert-circle" text={t(`problems.${problem}`)} />}
      <Column fill align="center" justify="center" style={styles.area}>
        {photoUri ? (
          <Image
            source={photoUri}
            accessibilityLabel={t('label', { name: petName })}
            cachePolicy="none"
            contentFit="contain"
            style={styles.photo}
          />
        ) : (
          <Button
            label={t('add')}
            icon="image"
            variant="onHero"
            isDisabled={phase !== 'live'}
            onPress={onChoose}
            style={styles.button}
          />
        )}
      </Column>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.heroOverlay },
  photo: { width: '100%', height: '100%' },
  button: { paddingHorizontal: spacing.xl },
}));
