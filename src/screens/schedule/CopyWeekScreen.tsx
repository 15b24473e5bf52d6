import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { PointField } from '@/components/form/PointField';
import { UnitField } from '@/components/form/UnitField';
import { ScreenHeader } from '@/components/ScreenHeader';
import { t } from '@/i18n';
import { formatWeek } from '@/utils/weeks';
import { copyWeekSchema, type CopyWeekValues } from '@/validators/shiftBatch';

import { BatchFormScreen } from './BatchFormScreen';

export function CopyWeekScreen({ route }: StaticScreenProps<CopyWeekValues>): ReactElement {
  const form = useForm({ resolver: zodResolver(copyWeekSchema), defaultValues: route.params });
  const { control } = form;
  const [sourceDate, targetDate] = useWatch({ control, name: ['sourceDate', 'targetDate'] });
  return (
    <BatchFormScreen
      form={form}
      header={
        <ScreenHeader title={t('schedule.copy.title')} subtitle={t('schedule.copy.subtitle')} />
      }
    >
      <DateField
        control={control}
        name="sourceDate"
        label={t('schedule.copy.source')}
        hint={formatWeek(sourceDate)}
      />
      <DateField
        control={control}
        name="targetDate"
        label={t('schedule.copy.target')}
        hint={formatWeek(targetDate)}
      />
      <UnitField
        control={control}
        kind="department"
        name="department"
        label={t('schedule.department')}
        placeholder={t('schedule.allDepartments')}
        isClearable
      />
      <PointField
        control={control}
        name="point"
        label={t('schedule.point')}
        placeholder={t('schedule.allPoints')}
        isClearable
      />
    </BatchFormScreen>
  );
}
