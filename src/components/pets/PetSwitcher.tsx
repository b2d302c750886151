import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useSheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';
import { formatPetSummary } from '@/domain/pets';
import { useSelectedPet } from '@/hooks/usePets';
import { useWeightUnit } from '@/hooks/useWeightUnit';

import { PetAvatar } from './PetAvatar';
import { PetSwitcherSheet } from './PetSwitcherSheet';

/** Shows the selected pet and opens the list of pets. `pill` fits a `TabHeader`'s actions. */
export function PetSwitcher({ variant }: { variant: 'header' | 'pill' }) {
  const { t } = useTranslation('pets');
  const styles = useStyles();
  const pet = useSelectedPet();
  const weightUnit = useWeightUnit();
  const sheet = useSheet();
  if (!pet) return null;

  const isHeader = variant === 'header';
  const name = (
    <Row gap="xs" style={styles.shrink}>
      <Text
        variant={isHeader ? 'heading' : 'captionStrong'}
        numberOfLines={1}
        style={styles.shrink}
      >
        {pet.name}
      </Text>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </Row>
  );

  return (
    <>
      <Touchable
        aria-label={t('switcher.open', { name: pet.name })}
        onPress={sheet.open}
        style={isHeader ? styles.header : styles.pillTarget}
      >
        {isHeader ? (
          <>
            <PetAvatar pet={pet} />
            <Column gap="none" fill>
              {name}
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {formatPetSummary(pet, weightUnit)}
              </Text>
            </Column>
          </>
        ) : (
          <View style={styles.pill}>
            <PetAvatar pet={pet} size={28} />
            {name}
          </View>
        )}
      </Touchable>
      <PetSwitcherSheet sheet={sheet} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pillTarget: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 3,
    paddingRight: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  shrink: { flexShrink: 1 },
}));
