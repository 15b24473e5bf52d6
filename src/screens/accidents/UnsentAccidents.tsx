import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { UnsentEntries } from '@/components/UnsentEntries';
import { createAccident } from '@/services/operations/accidents';

export function UnsentAccidents(): ReactElement {
  const navigation = useNavigation();
  return (
    <UnsentEntries
      operations={[createAccident]}
      onEdit={({ id: entryId }) => navigation.navigate('AccidentForm', { entryId })}
    />
  );
}
