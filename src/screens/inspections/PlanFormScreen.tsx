import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { EmployeeField } from '@/components/form/EmployeeField';
import { TextField } from '@/components/form/TextField';
import { FormLoader } from '@/components/FormLoader';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useInspectionPlan } from '@/hooks/useInspectionPlans';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { t } from '@/i18n';
import type { InspectionPlanDetail } from '@/services/generated/api';
import { createInspectionPlan, updateInspectionPlan } from '@/services/operations/inspections';
import { planSchema, toPlanValues, type PlanFields } from '@/validators/inspectionPlan';

import { PlanItemsField } from './PlanItemsField';

function PlanForm({ plan }: { plan?: InspectionPlanDetail }): ReactElement {
  const title = t(plan ? 'inspections.plan.edit' : 'inspections.plan.new');
  const form = useForm({ resolver: zodResolver(planSchema), defaultValues: toPlanValues(plan) });
  const { control } = form;
  const savePlan = useSaveRecord<PlanFields>({
    create: createInspectionPlan,
    update: updateInspectionPlan,
    record: plan,
  });
  const submission = useFormSubmission(form, {
    save: (fields) => savePlan(fields, { title: fields.name, detail: title }),
    sentMessage: t(plan ? 'inspections.plan.saved' : 'inspections.plan.added'),
  });

  return (
    <FormScreen
      {...submission}
      submitLabel={t('common.save')}
      header={<ScreenHeader title={title} subtitle={t('inspections.plan.title')} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('inspections.plan.name')}
        placeholder={t('inspections.plan.namePlaceholder')}
      />
      <EmployeeField
        control={control}
        name="assignee"
        label={t('inspections.plan.assignee')}
        placeholder={t('inspections.plan.everyone')}
        hint={t('inspections.plan.assigneeHint')}
        isClearable
      />
      <DateField
        control={control}
        name="dueDate"
        label={t('inspections.plan.dueDate')}
        isClearable
      />
      <PlanItemsField control={control} />
    </FormScreen>
  );
}

function PlanEditor({ planId }: { planId: string }): ReactElement {
  const query = useInspectionPlan(planId);
  return (
    <FormLoader title={t('inspections.plan.edit')} query={query}>
      {(plan) => <PlanForm plan={plan} />}
    </FormLoader>
  );
}

export function PlanFormScreen({
  route,
}: StaticScreenProps<{ planId: string } | undefined>): ReactElement {
  return route.params ? <PlanEditor planId={route.params.planId} /> : <PlanForm />;
}
