import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { PointList } from '@/components/PointList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnsentEntries } from '@/components/UnsentEntries';
import { t } from '@/i18n';
import { createPoint, deletePoint, updatePoint } from '@/services/operations/points';

export function PointsScreen(): ReactElement {
  const navigation = useNavigation();
  const addPoint = (): void => navigation.navigate('PointForm');
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('points.title')}
          subtitle={t('points.subtitle')}
          trailing={
            <IconButton variant="primary" icon="add" label={t('points.add')} onPress={addPoint} />
          }
        />
      }
    >
      <PointList
        header={<UnsentEntries operations={[createPoint, updatePoint, deletePoint]} />}
        onSelect={({ id }) => navigation.navigate('PointDetail', { pointId: id })}
        onAdd={addPoint}
      />
    </Screen>
  );
}
