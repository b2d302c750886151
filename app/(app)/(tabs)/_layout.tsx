import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '@/components/app/TabBar';
import { useDueReminderCount } from '@/hooks/useReminders';

export default function TabLayout() {
  const { t } = useTranslation();
  const dueReminderCount = useDueReminderCount();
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
        name="pawfolio"
        options={{ title: t('tabs.pawfolio'), tabBarIcon: createTabIcon('pulse', 'pulse-outline') }}
      />
      <Tabs.Screen
        name="records"
        options={{
          title: t('tabs.records'),
          tabBarIcon: createTabIcon('document-text', 'document-text-outline'),
        }}
      />
      <Tabs.Screen
        name="reminders"
        options={{
          title: t('tabs.reminders'),
          tabBarIcon: createTabIcon('alarm', 'alarm-outline'),
          tabBarBadge: dueReminderCount,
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
