import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { StatTile } from '@/components/StatTile';
import { t } from '@/i18n';
import { OpenAccidentsTile } from '@/screens/accidents/OpenAccidentsTile';
import { ToApproveTile } from '@/screens/approvals/ToApproveTile';
import type { ManagerOverview } from '@/services/generated/api';

export function ManagerCounts({ overview }: { overview: ManagerOverview }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row>
      <ToApproveTile />
      <StatTile
        icon="people-outline"
        tone="success"
        figure={overview.attendance.counts.onShift}
        label={t('home.onShiftNow')}
        onPress={() => navigation.navigate('Schedule')}
      />
      <OpenAccidentsTile />
    </Row>
  );
}
