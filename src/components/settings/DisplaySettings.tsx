import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePreferenceStore } from '@/stores/preferenceStore';

const WEIGHT_UNITS = ['kg', 'lb'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function DisplaySettings() {
  const { t } = useTranslation('settings');
  const { theme, setTheme, weightUnit, setWeightUnit } = usePreferenceStore();
  return (
    <Card>
      <Column gap="sm">
        <Text variant="bodyStrong">{t('weightUnit.label')}</Text>
        <SegmentedControl
          label={t('weightUnit.label')}
          choices={WEIGHT_UNITS.map((value) => ({ value, label: t(`weightUnit.${value}`) }))}
          value={weightUnit}
          onChange={setWeightUnit}
        />
      </Column>
      <Column gap="sm">
        <Text variant="bodyStrong">{t('theme.label')}</Text>
        <SegmentedControl
          label={t('theme.label')}
          choices={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={theme}
          onChange={setTheme}
        />
      </Column>
    </Card>
  );
}
