import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountOverview } from '@/components/settings/AccountOverview';
import { CareSettings } from '@/components/settings/CareSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { ExportRow } from '@/components/settings/ExportRow';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Headers';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAccount } from '@/hooks/useAccount';
import { usePets } from '@/hooks/usePets';

export default function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { data: account, refetch: refetchAccount } = useAccount();
  const { refetch: refetchPets } = usePets();
  return (
    <Screen header={<TabHeader title={t('common:tabs.settings')} />}>
      <ScreenScrollView onRefresh={() => Promise.all([refetchAccount(), refetchPets()])}>
        <AccountOverview />
        <SectionLabel>{t('sections.care')}</SectionLabel>
        <CareSettings />
        <SectionLabel>{t('sections.display')}</SectionLabel>
        <DisplaySettings />
        <SectionLabel>{t('sections.data')}</SectionLabel>
        <ListGroup>
          <ExportRow />
          <ListRow
            icon="lock-closed"
            title={t('privacy.title')}
            subtitle={t('privacy.hint')}
            onPress={() => router.push('/account/privacy')}
          />
        </ListGroup>
        <SectionLabel>{t('sections.about')}</SectionLabel>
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
        {!account?.purgeAt && (
          <Button
            variant="dangerText"
            label={t('deletion.title')}
            onPress={() => router.push('/account/delete')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
