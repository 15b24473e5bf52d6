import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { t } from '@/i18n';
import type { RequestType } from '@/services/generated/api';
import type { Reference } from '@/validators/references';

import { REQUEST_ICONS, REQUEST_TYPES } from './requestLabels';

const TYPES_RAISED_FOR_STAFF: RequestType[] = ['leave', 'overtime'];

interface RequestTypeSheetProps {
  isVisible: boolean;
  onClose(): void;
  /** The person for whom a manager raises the request. */
  employee?: Reference;
}

export function RequestTypeSheet({ employee, ...sheetProps }: RequestTypeSheetProps): ReactElement {
  const navigation = useNavigation();

  function openForm(type: RequestType): void {
    sheetProps.onClose();
    navigation.navigate('RequestForm', { type, employee });
  }

  function openAccidentForm(): void {
    sheetProps.onClose();
    navigation.navigate('AccidentForm');
  }

  return (
    <BottomSheet {...sheetProps} title={t('requests.new')} subtitle={employee?.name}>
      <ListCard>
        {(employee ? TYPES_RAISED_FOR_STAFF : REQUEST_TYPES).map((type) => (
          <ListRow
            key={type}
            leading={<IconSquare {...REQUEST_ICONS[type]} />}
            title={t(`requests.types.${type}.name`)}
            subtitle={t(`requests.types.${type}.hint`)}
            onPress={() => openForm(type)}
          />
        ))}
      </ListCard>
      {!employee && (
        <ListCard>
          <ListRow
            leading={<IconSquare icon="medkit-outline" tone="orange" />}
            title={t('requests.accident.name')}
            subtitle={t('requests.accident.hint')}
            onPress={openAccidentForm}
          />
        </ListCard>
      )}
    </BottomSheet>
  );
}
