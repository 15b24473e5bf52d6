import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UNIT_ICONS } from '@/components/UnitList';
import { t } from '@/i18n';
import { spacing, type Tone } from '@/theme';

import { ASSET_ICON } from '../assets/AssetRow';

interface ShortcutProps {
  icon: IconName;
  tone: Tone;
  label: string;
  accessibilityLabel: string;
  onPress(): void;
}

function Shortcut({ icon, tone, label, accessibilityLabel, onPress }: ShortcutProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.shortcut}>
      <IconSquare icon={icon} tone={tone} size="small" />
      <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function StaffShortcuts(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Shortcut
        icon="document-text-outline"
        tone="success"
        label={t('staff.shortcuts.import')}
        accessibilityLabel={t('staff.import')}
        onPress={() => navigation.navigate('StaffImport')}
      />
      <Shortcut
        {...UNIT_ICONS.department}
        label={t('staff.shortcuts.organization')}
        accessibilityLabel={t('organization.screenTitle')}
        onPress={() => navigation.navigate('Organization')}
      />
      <Shortcut
        {...ASSET_ICON}
        label={t('assets.title')}
        accessibilityLabel={t('staff.assets')}
        onPress={() => navigation.navigate('Assets')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
  },
});
