import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { StatTile } from '@/components/StatTile';
import { t } from '@/i18n';
import type { ManagerOverview } from '@/services/generated/api';

export function ManagerCounts({ overview }: { overview: ManagerOverview }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row>
      <StatTile
        icon="people-outline"
        tone="success"
        figure={overview.attendance.counts.onShift}
        label={t('home.onShiftNow')}
        onPress={() => navigation.navigate('Schedule')}
      />
    </Row>
  );
}
