import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useSheet } from '@/hooks/useSheet';
import type { UnitKind } from '@/hooks/useUnits';
import { t } from '@/i18n';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { UNIT_ICONS, UnitList } from '../UnitList';
import { UnitSheet } from '../UnitSheet';
import {
  ReferenceField,
  type ReferenceFieldProps,
  type ReferencePickerProps,
} from './ReferenceField';

function UnitPickerSheet({
  kind,
  value,
  onChange,
  ...sheetProps
}: ReferencePickerProps & { kind: UnitKind }): ReactElement {
  const unitSheet = useSheet();

  function addUnit(): void {
    sheetProps.onClose();
    unitSheet.open();
  }

  return (
    <>
      <BottomSheet
        {...sheetProps}
        isScrollable={false}
        footer={
          <Button
            variant="tinted"
            icon="add"
            label={t(`organization.${kind}.add`)}
            onPress={addUnit}
          />
        }
      >
        <UnitList
          kind={kind}
          selectedId={value?.id ?? null}
          onSelect={({ id, name }) => {
            onChange({ id, name });
            sheetProps.onClose();
          }}
        />
      </BottomSheet>
      <UnitSheet
        key={unitSheet.key}
        kind={kind}
        isVisible={unitSheet.isVisible}
        onClose={unitSheet.close}
        onSaved={onChange}
      />
    </>
  );
}

/** Binds a `Reference` to a department or a title, or null. Its picker can create one. */
export function UnitField<Values extends FieldValues, Output>({
  kind,
  ...props
}: ReferenceFieldProps<Values, Output> & { kind: UnitKind }): ReactElement {
  return (
    <ReferenceField
      {...props}
      icon={UNIT_ICONS[kind].icon}
      renderPicker={(pickerProps) => <UnitPickerSheet {...pickerProps} kind={kind} />}
    />
  );
}
