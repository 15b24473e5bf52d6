import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch, type Resolver } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Field } from '@/components/form/Field';
import { LocationField } from '@/components/form/LocationField';
import { TagField } from '@/components/form/TagField';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { t } from '@/i18n';
import type { PointDetail } from '@/services/generated/api';
import { createPoint, updatePoint } from '@/services/operations/points';
import {
  buildPointSchema,
  NEW_POINT_VALUES,
  radiusField,
  toPointValues,
  type PointFields,
  type PointValues,
} from '@/validators/point';

import { MethodCard } from './MethodCard';

const resolvePoint: Resolver<PointValues, unknown, PointFields> = (values, context, options) =>
  zodResolver(buildPointSchema(values.methods))(values, context, options);

export function PointForm({ point }: { point?: PointDetail }): ReactElement {
  const title = t(point ? 'points.edit' : 'points.new');
  const form = useForm({
    resolver: resolvePoint,
    defaultValues: point ? toPointValues(point) : NEW_POINT_VALUES,
  });
  const { control } = form;
  const radiusText = useWatch({ control, name: 'radiusM' });
  const savePoint = useSaveRecord<PointFields>({
    create: createPoint,
    update: updatePoint,
    record: point,
  });
  const submission = useFormSubmission(form, {
    save: (fields) => savePoint(fields, { title: fields.name, detail: title }),
    sentMessage: t('points.saved'),
  });

  return (
    <FormScreen
      {...submission}
      submitLabel={t('common.save')}
      header={<ScreenHeader title={title} subtitle={point?.name} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('points.name')}
        placeholder={t('points.namePlaceholder')}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="methods"
        render={({ field, fieldState }) => (
          <Field
            ref={field.ref}
            label={t('points.methods')}
            hint={t('points.methodsHint')}
            error={fieldState.error?.message}
          />
        )}
      />
      <MethodCard control={control} method="qr" />
      <MethodCard control={control} method="gps">
        <LocationField
          control={control}
          name="position"
          label={t('points.position')}
          radiusM={radiusField.safeParse(radiusText).data}
        />
        <TextField
          control={control}
          name="radiusM"
          label={t('points.radius')}
          hint={t('points.radiusHint')}
          keyboardType="number-pad"
        />
      </MethodCard>
      <MethodCard control={control} method="nfc">
        <TagField control={control} name="nfcTagId" label={t('points.tagId')} />
      </MethodCard>
      <MethodCard control={control} method="bluetooth">
        <TextField
          control={control}
          name="beaconUuid"
          label={t('points.beaconUuid')}
          hint={t('points.beaconUuidHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Banner tone="warning" message={t('points.beaconWarning')} />
      </MethodCard>
    </FormScreen>
  );
}
