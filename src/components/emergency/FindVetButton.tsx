import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { openLink } from '@/components/ui/openLink';

// Each is an app link: it opens the device's maps app, or the browser when there is none.
const MAPS_SEARCH_URL = Platform.select({
  ios: 'https://maps.apple.com/?q=',
  default: 'https://www.google.com/maps/search/?api=1&query=',
});

export function FindVetButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation('emergency');
  const url = MAPS_SEARCH_URL + encodeURIComponent(t('mapsQuery'));
  return (
    <Button
      label={t('findVet')}
      icon="navigate"
      variant={variant}
      onPress={() => openLink(url, t('mapsFailed'))}
    />
  );
}
