import type { ReactElement } from 'react';

import type { Option } from '@/components/options';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { t } from '@/i18n';
import { usePreferencesStore, type ThemePreference } from '@/stores/preferencesStore';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: t('profile.themes.system'), icon: 'phone-portrait-outline' },
  { value: 'light', label: t('profile.themes.light'), icon: 'sunny-outline' },
  { value: 'dark', label: t('profile.themes.dark'), icon: 'moon-outline' },
];

export function ThemeSection(): ReactElement {
  const preference = usePreferencesStore((state) => state.themePreference);
  return (
    <Section label={t('profile.theme')}>
      <SegmentedControl
        label={t('profile.theme')}
        options={THEME_OPTIONS}
        value={preference}
        onChange={(themePreference) => usePreferencesStore.setState({ themePreference })}
      />
    </Section>
  );
}
