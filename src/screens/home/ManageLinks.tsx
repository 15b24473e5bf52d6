import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { t } from '@/i18n';

export function ManageLinks(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Section label={t('home.manage.title')}>
      <ListCard>
        <ListRow
          leading={<IconSquare icon="location-outline" tone="info" />}
          title={t('home.manage.points')}
          subtitle={t('home.manage.pointsHint')}
          onPress={() => navigate('Points')}
        />
        <ListRow
          leading={<IconSquare icon="business-outline" tone="pink" />}
          title={t('home.manage.organization')}
          subtitle={t('home.manage.organizationHint')}
          onPress={() => navigate('Organization')}
        />
        <ListRow
          leading={<IconSquare icon="calendar-outline" tone="orange" />}
          title={t('shifts.mine')}
          subtitle={t('home.manage.myShiftsHint')}
          onPress={() => navigate('MyShifts')}
        />
      </ListCard>
    </Section>
  );
}
