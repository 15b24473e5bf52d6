import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { SwitchField } from '@/components/form/SwitchField';
import { UnitField } from '@/components/form/UnitField';
import { IconButton } from '@/components/IconButton';
import { pageStyles } from '@/components/pageStyles';
import { Text } from '@/components/Text';
import { useStepHolders } from '@/hooks/useWorkflows';
import { t } from '@/i18n';
import { formatHolders } from '@/screens/requests/requestLabels';
import type { WorkflowStepInput } from '@/services/generated/api';
import { spacing } from '@/theme';
import { stepSchema, type WorkflowFields, type WorkflowValues } from '@/validators/workflow';

function HoldersBanner({ step }: { step: WorkflowStepInput }): ReactElement | null {
  const holders = useStepHolders(step).data;
  if (!holders) return null;
  if (holders.count === 0) return <Banner tone="warning" message={t('workflows.nobodyHolds')} />;
  const key = step.departmentId ? 'workflows.heldBy' : 'workflows.heldAcrossDepartments';
  return (
    <Banner tone="success" icon="people" message={t(key, { names: formatHolders(holders) })} />
  );
}

interface StepCardProps {
  control: Control<WorkflowValues, unknown, WorkflowFields>;
  index: number;
  stepCount: number;
  onMove(targetIndex: number): void;
  onRemove(): void;
}

export function StepCard({
  control,
  index,
  stepCount,
  onMove,
  onRemove,
}: StepCardProps): ReactElement {
  const name = `steps.${index}` as const;
  // The watched value is undefined for one render after the step is removed.
  const values: WorkflowValues['steps'][number] | undefined = useWatch({ control, name });
  const completeStep = values && stepSchema.safeParse(values).data;
  const number = index + 1;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="heading" style={pageStyles.fill}>
          {t('workflows.step', { number })}
        </Text>
        <IconButton
          variant="plain"
          icon="arrow-up"
          label={t('workflows.moveUp', { number })}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          variant="plain"
          icon="arrow-down"
          label={t('workflows.moveDown', { number })}
          isDisabled={number === stepCount}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="danger"
          label={t('workflows.remove', { number })}
          onPress={onRemove}
        />
      </View>
      <SwitchField
        control={control}
        name={`${name}.isRequestersDepartment`}
        label={t('workflows.requestersDepartment')}
      />
      {!values?.isRequestersDepartment && (
        <UnitField
          kind="department"
          control={control}
          name={`${name}.department`}
          label={t('workflows.department')}
        />
      )}
      <UnitField
        kind="title"
        control={control}
        name={`${name}.title`}
        label={t('workflows.jobTitle')}
      />
      {completeStep && <HoldersBanner step={completeStep} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
});
