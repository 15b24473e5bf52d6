import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { Workflow } from '@/services/generated/api';
import { saveWorkflow } from '@/services/operations/workflows';
import { MAX_STEP_COUNT, NEW_STEP, toStepValues, workflowSchema } from '@/validators/workflow';

import { StepCard } from './StepCard';

export function WorkflowFormScreen({
  route,
}: StaticScreenProps<Pick<Workflow, 'type' | 'steps'>>): ReactElement {
  const { type, steps } = route.params;
  const outbox = useOutbox();
  const title = t(`requests.types.${type}.name`);
  const form = useForm({
    resolver: zodResolver(workflowSchema),
    defaultValues: { steps: steps.map(toStepValues) },
  });
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name: 'steps' });
  const submission = useFormSubmission(form, {
    save: (body) =>
      outbox.submitEntry(saveWorkflow, { type, body }, { title, detail: t('workflows.title') }),
    sentMessage: t('workflows.saved'),
  });

  return (
    <FormScreen
      {...submission}
      submitLabel={t('common.save')}
      header={<ScreenHeader title={title} subtitle={t('workflows.editorSubtitle')} />}
    >
      {fields.length === 0 && (
        <EmptyState
          isCompact
          icon="people-outline"
          title={t('workflows.anyManager')}
          message={t('workflows.anyManagerMessage')}
        />
      )}
      {fields.map((field, index) => (
        <StepCard
          key={field.id}
          control={form.control}
          index={index}
          stepCount={fields.length}
          onMove={(targetIndex) => move(index, targetIndex)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_STEP_COUNT && (
        <Button
          variant="tinted"
          icon="add"
          label={t('workflows.addStep')}
          onPress={() => append(NEW_STEP, { shouldFocus: false })}
        />
      )}
      <Text variant="detail" color="secondary" align="center">
        {t('workflows.pendingUnchanged')}
      </Text>
    </FormScreen>
  );
}
