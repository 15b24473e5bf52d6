import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { useIsNarrow } from '@/components/useIsNarrow';
import { t } from '@/i18n';
import type { EmployeeDetail } from '@/services/generated/api';

export function EmployeeActions({ employee }: { employee: EmployeeDetail }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const employeeId = employee.id;
  if (employee.status === 'exited') {
    return (
      <Button
        variant="tinted"
        size="small"
        icon="refresh-outline"
        label={t('employment.rehire.title')}
        onPress={() => navigation.navigate('PlacementForm', { employeeId, kind: 'rehire' })}
      />
    );
  }
  return (
    <Row>
      <Button
        variant="secondary"
        size="small"
        icon={isNarrow ? undefined : 'swap-horizontal-outline'}
        label={t('employment.transfer.title')}
        onPress={() => navigation.navigate('PlacementForm', { employeeId, kind: 'transfer' })}
      />
      <Button
        variant="secondary"
        size="small"
        icon={isNarrow ? undefined : 'exit-outline'}
        label={t('employment.exit.title')}
        onPress={() => navigation.navigate('ExitForm', { employeeId })}
      />
    </Row>
  );
}
