import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormLoader } from '@/components/FormLoader';
import { usePoint } from '@/hooks/usePoints';
import { t } from '@/i18n';

import { PointForm } from './PointForm';

function PointEditor({ pointId }: { pointId: string }): ReactElement {
  const query = usePoint(pointId);
  return (
    <FormLoader title={t('points.edit')} query={query}>
      {(point) => <PointForm point={point} />}
    </FormLoader>
  );
}

export function PointFormScreen({
  route,
}: StaticScreenProps<{ pointId?: string } | undefined>): ReactElement {
  const pointId = route.params?.pointId;
  return pointId ? <PointEditor pointId={pointId} /> : <PointForm />;
}
