import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { createThemedStyles } from '@/design/theme';
import { radii } from '@/design/tokens';
import type { Maps } from '@/platform/maps';

/** Shows where the owner is. It asks for the permission only when they tap it. */
export function LocationMap({ maps }: { maps: Maps }) {
  const { t } = useTranslation('emergency', { keyPrefix: 'map' });
  const styles = useStyles();
  const {
    mutate: requestPosition,
    data: position,
    isPending,
    isError,
  } = useMutation({ mutationFn: maps.requestPosition, networkMode: 'always' });

  useEffect(() => {
    void maps.hasLocationPermission().then((isGranted) => isGranted && requestPosition());
  }, [maps, requestPosition]);

  if (position) {
    return (
      <View accessible role="img" aria-label={t('label')} style={styles.map}>
        <maps.MapView center={position} />
      </View>
    );
  }
  const isDenied = position === null;
  const failureText = isError ? t('failed') : undefined;
  return (
    <ListGroup>
      <ListRow
        icon="location"
        title={t('show')}
        subtitle={isDenied ? t('denied') : failureText}
        trailing={isPending ? <ActivityIndicator aria-hidden /> : undefined}
        onPress={isDenied ? () => Linking.openSettings() : requestPosition}
      />
    </ListGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: {
    height: 150,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
