import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/settings/AccountCard';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { TabHeader } from '@/components/ui/Headers';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';

export default function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen header={<TabHeader title={t('common:tabs.settings')} />}>
      <ScreenScrollView>
        <AccountCard />
        <SectionLabel>{t('about')}</SectionLabel>
        <ListGroup>
          <ListRow
            icon="medkit"
            iconTone="danger"
            title={t('emergency')}
            subtitle={t('emergencyHint')}
            onPress={() => router.push('/emergency')}
          />
          <ListRow
            icon="shield-checkmark"
            title={t('disclaimer')}
            subtitle={t('disclaimerHint')}
            onPress={() => router.push('/disclaimer')}
          />
        </ListGroup>
        <SignOutButton />
      </ScreenScrollView>
    </Screen>
  );
}
