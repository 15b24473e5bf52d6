import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';

export function ShortcutsCard(): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  return (
    <ListCard>
      <ListRow
        leading={<IconSquare icon="calendar-outline" />}
        title={t('profile.myShifts')}
        subtitle={t('profile.myShiftsHint')}
        onPress={() => navigation.navigate('MyShifts')}
      />
      {isManager && (
        <ListRow
          leading={<IconSquare icon="settings-outline" tone="info" />}
          title={t('company.title')}
          subtitle={t('company.hint')}
          onPress={() => navigation.navigate('CompanySettings')}
        />
      )}
      <ListRow
        leading={<IconSquare icon="sparkles-outline" tone="pink" />}
        title={t('profile.welcome')}
        subtitle={t('profile.welcomeHint')}
        onPress={() => navigation.navigate('Welcome')}
      />
    </ListCard>
  );
}
