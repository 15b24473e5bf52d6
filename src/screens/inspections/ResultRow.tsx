import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { InspectionSummary } from '@/services/generated/api';
import { formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';

export function ResultRow({ inspection }: { inspection: InspectionSummary }): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const { id, quick, failCount } = inspection;
  const tone = failCount > 0 ? 'danger' : 'success';
  const outcome = t(failCount > 0 ? 'inspections.result.failCount' : 'inspections.result.passed', {
    count: failCount,
  });
  const details = [
    quick && t('inspections.quick.label'),
    formatDateTime(inspection.completedAt),
    isManager && inspection.employeeName,
  ];
  return (
    <ListRow
      leading={<IconSquare icon={quick ? 'flash-outline' : 'clipboard-outline'} tone={tone} />}
      title={inspection.title}
      subtitle={joinDetails(...details)}
      trailing={<StatusPill label={outcome} tone={tone} />}
      onPress={() => navigation.navigate('InspectionDetail', { inspectionId: id })}
    />
  );
}
