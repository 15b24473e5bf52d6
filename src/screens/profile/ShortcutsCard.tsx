import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { t } from '@/i18n';

export function ShortcutsCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconSquare icon="calendar-outline" />}
        title={t('profile.myShifts')}
        subtitle={t('profile.myShiftsHint')}
        onPress={() => navigation.navigate('MyShifts')}
      />
      <ListRow
        leading={<IconSquare icon="sparkles-outline" tone="pink" />}
        title={t('profile.welcome')}
        subtitle={t('profile.welcomeHint')}
        onPress={() => navigation.navigate('Welcome')}
      />
    </ListCard>
  );
}
