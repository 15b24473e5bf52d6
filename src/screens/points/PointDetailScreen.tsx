import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { usePoint } from '@/hooks/usePoints';
import { t } from '@/i18n';

import { DeletePointButton } from './DeletePointButton';
import { MethodsSection } from './MethodsSection';
import { QrCodeSection } from './QrCodeSection';

export function PointDetailScreen({ route }: StaticScreenProps<{ pointId: string }>): ReactElement {
  const { pointId } = route.params;
  const navigation = useNavigation();
  const query = usePoint(pointId);
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          title={query.data?.name ?? t('points.detailTitle')}
          subtitle={query.data && t('points.detailTitle')}
          trailing={
            query.data && (
              <IconButton
                icon="create-outline"
                label={t('points.edit')}
                onPress={() => navigation.navigate('PointForm', { pointId })}
              />
            )
          }
        />
      }
    >
      <QueryContent query={query}>
        {(point) => (
          <>
            {point.methods.includes('qr') && <QrCodeSection point={point} />}
            <MethodsSection point={point} />
            <DeletePointButton point={point} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
