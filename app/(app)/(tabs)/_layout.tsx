import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '@/components/app/TabBar';

export default function TabLayout() {
  const { t } = useTranslation();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="index"
        options={{
          title: t('tabs.chat'),
          tabBarIcon: createTabIcon('chatbubble-ellipses', 'chatbubble-ellipses-outline'),
        }}
      />
      <Tabs.Screen
        name="settings"
        options={{
          title: t('tabs.settings'),
          tabBarIcon: createTabIcon('settings', 'settings-outline'),
        }}
      />
    </Tabs>
  );
}
