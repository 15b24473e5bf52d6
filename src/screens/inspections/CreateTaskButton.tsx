import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { pageStyles } from '@/components/pageStyles';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useOutbox } from '@/hooks/useOutbox';
import { useOutboxAction } from '@/hooks/useOutboxAction';
import { t } from '@/i18n';
import type { InspectionDetail, InspectionItemDetail } from '@/services/generated/api';
import { createTask } from '@/services/operations/tasks';
import { spacing } from '@/theme';
import { getToday } from '@/utils/dates';
import { buildNewTaskValues, taskSchema } from '@/validators/task';

export interface FailedItemProps {
  inspection: InspectionDetail;
  item: InspectionItemDetail;
}

/** One tap gives the inspector a task for the item. "Change" opens the filled-in form instead. */
export function CreateTaskButton({ inspection, item }: FailedItemProps): ReactElement {
  const { id: inspectionItemId, label } = item;
  const navigation = useNavigation();
  const outbox = useOutbox();
  const values = {
    ...buildNewTaskValues(getToday()),
    title: label,
    description: item.note,
    assignee: { id: inspection.employeeId, name: inspection.employeeName },
  };
  const action = useOutboxAction({
    submit: () =>
      outbox.submitEntry(
        createTask,
        { ...taskSchema.parse(values), id: randomUUID(), inspectionItemId },
        { title: label, detail: t('tasks.new') },
      ),
    sentMessage: t('tasks.added'),
  });
  return (
    <View>
      <Button
        variant="tinted"
        size="small"
        icon="add"
        label={t('inspections.result.createTask')}
        accessibilityLabel={t('inspections.result.createTaskFor', { label })}
        {...action}
      />
      <View style={styles.defaults}>
        <Text variant="detail" color="secondary" style={pageStyles.fill}>
          {t('inspections.result.taskDefaults', {
            name: values.assignee.name,
            time: values.dueTime,
          })}
        </Text>
        <TextLink
          label={t('inspections.result.changeTask')}
          accessibilityLabel={t('inspections.result.changeTaskFor', { label })}
          onPress={() => navigation.navigate('TaskForm', { inspectionItemId, values })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  defaults: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
