import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { t } from '@/i18n';
import type { PatrolRouteDetail } from '@/services/generated/api';
import { createPatrolRoute, updatePatrolRoute } from '@/services/operations/patrols';
import { routeSchema, toRouteValues, type RouteFields } from '@/validators/patrol';

import { CheckpointsField } from './CheckpointsField';
import { ScheduleCard } from './ScheduleCard';

export function RouteForm({ route }: { route?: PatrolRouteDetail }): ReactElement {
  const title = t(route ? 'patrols.form.edit' : 'patrols.form.new');
  const form = useForm({ resolver: zodResolver(routeSchema), defaultValues: toRouteValues(route) });
  const saveRoute = useSaveRecord<RouteFields>({
    create: createPatrolRoute,
    update: updatePatrolRoute,
    record: route,
  });
  const submission = useFormSubmission(form, {
    save: (fields) => saveRoute(fields, { title: fields.name, detail: title }),
    sentMessage: t('patrols.form.saved'),
  });
  return (
    <FormScreen
      {...submission}
      submitLabel={t('common.save')}
      header={<ScreenHeader title={title} subtitle={route?.name} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('patrols.form.name')}
        placeholder={t('patrols.form.namePlaceholder')}
      />
      <CheckpointsField control={form.control} />
      <ScheduleCard control={form.control} />
    </FormScreen>
  );
}
