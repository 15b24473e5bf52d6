import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { UNIT_ICONS } from '@/components/UnitList';
import { t } from '@/i18n';
import { spacing, type Tone } from '@/theme';

import { ASSET_ICON } from '../assets/AssetRow';

interface ShortcutProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress(): void;
}

function Shortcut({ icon, tone, label, onPress }: ShortcutProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.shortcut}>
      <IconSquare icon={icon} tone={tone} size="small" />
      <Text variant="pill" align="center" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Card>
  );
}

export function StaffShortcuts(): ReactElement {
  const navigation = useNavigation();
  return (
    <Row>
      <Shortcut
        icon="document-text-outline"
        tone="success"
        label={t('staff.import')}
        onPress={() => navigation.navigate('StaffImport')}
      />
      <Shortcut
        {...UNIT_ICONS.department}
        label={t('organization.screenTitle')}
        onPress={() => navigation.navigate('Organization')}
      />
      <Shortcut
        {...ASSET_ICON}
        label={t('staff.assets')}
        onPress={() => navigation.navigate('Assets')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
