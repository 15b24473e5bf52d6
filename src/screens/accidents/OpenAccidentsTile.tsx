import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StatTile } from '@/components/StatTile';
import { useHome } from '@/hooks/useHome';
import { t } from '@/i18n';

export function OpenAccidentsTile(): ReactElement {
  const navigation = useNavigation();
  const count = useHome().data?.manager?.accidents.openCount ?? 0;
  return (
    <StatTile
      icon="medkit-outline"
      tone="orange"
      figure={count}
      label={t('accidents.openTile', { count })}
      onPress={() => navigation.navigate('Accidents')}
    />
  );
}
