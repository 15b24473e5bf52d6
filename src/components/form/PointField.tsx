import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { t } from '@/i18n';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { PointList } from '../PointList';
import {
  ReferenceField,
  type ReferenceFieldProps,
  type ReferencePickerProps,
} from './ReferenceField';

function PointPickerSheet({ value, onChange, ...sheetProps }: ReferencePickerProps): ReactElement {
  const navigation = useNavigation();

  function addPoint(): void {
    sheetProps.onClose();
    navigation.navigate('PointForm');
  }

  return (
    <BottomSheet
      {...sheetProps}
      isScrollable={false}
      footer={<Button variant="tinted" icon="add" label={t('points.add')} onPress={addPoint} />}
    >
      <PointList
        selectedId={value?.id ?? null}
        onSelect={({ id, name }) => {
          onChange({ id, name });
          sheetProps.onClose();
        }}
      />
    </BottomSheet>
  );
}

/** Binds a `Reference` to a verification point, or null. For managers only. */
export function PointField<Values extends FieldValues, Output>(
  props: ReferenceFieldProps<Values, Output>,
): ReactElement {
  return (
    <ReferenceField
      {...props}
      icon="location-outline"
      renderPicker={(pickerProps) => <PointPickerSheet {...pickerProps} />}
    />
  );
}
