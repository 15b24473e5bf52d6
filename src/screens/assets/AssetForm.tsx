import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { EmployeeField } from '@/components/form/EmployeeField';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { t } from '@/i18n';
import type { AssetSummary } from '@/services/generated/api';
import { createAsset, updateAsset } from '@/services/operations/assets';
import { assetSchema, type AssetFields, type AssetValues } from '@/validators/asset';

import { DeleteAssetButton } from './DeleteAssetButton';

interface AssetFormProps {
  asset?: AssetSummary;
  defaultValues: AssetValues;
}

export function AssetForm({ asset, defaultValues }: AssetFormProps): ReactElement {
  const title = t(asset ? 'assets.edit' : 'assets.assign');
  const form = useForm({ resolver: zodResolver(assetSchema), defaultValues });
  const { control } = form;
  const saveAsset = useSaveRecord<AssetFields>({
    create: createAsset,
    update: updateAsset,
    record: asset,
  });
  const submission = useFormSubmission(form, {
    save: (fields) => saveAsset(fields, { title: fields.item, detail: title }),
    sentMessage: t(asset ? 'assets.saved' : 'assets.assigned'),
  });

  return (
    <FormScreen
      {...submission}
      submitLabel={t('common.save')}
      header={<ScreenHeader title={title} subtitle={asset?.employeeName} />}
    >
      {!asset && <EmployeeField control={control} name="employee" label={t('assets.employee')} />}
      <TextField
        control={control}
        name="item"
        label={t('assets.item')}
        placeholder={t('assets.itemPlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('serial')}
      />
      <TextField
        control={control}
        name="serial"
        label={t('assets.serial')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField control={control} name="givenAt" label={t('assets.givenAt')} />
      <DateField
        isClearable
        control={control}
        name="returnedAt"
        label={t('assets.returnedAt')}
        placeholder={t('assets.notReturned')}
      />
      {asset && <DeleteAssetButton asset={asset} onDeleted={submission.closeForm} />}
    </FormScreen>
  );
}
