import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';
import type { PatrolCheckpointFields } from '@/services/generated/api';
import { spacing } from '@/theme';
import { MAX_CHECKPOINT_COUNT, type RouteControl } from '@/validators/patrol';

import { CheckpointNumber } from '../CheckpointNumber';
import { PatrolMap } from '../PatrolMap';
import { CheckpointSheet } from './CheckpointSheet';

export function CheckpointsField({ control }: { control: RouteControl }): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'checkpoints' });
  const sheet = useSheet<PatrolCheckpointFields>();
  const checkpoints = field.value;
  const others = checkpoints.filter(({ nfcTagId }) => nfcTagId !== sheet.subject?.nfcTagId);

  function moveCheckpoint(fromIndex: number, toIndex: number): void {
    const reordered = [...checkpoints];
    reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
    field.onChange(reordered);
  }

  function saveCheckpoint(saved: PatrolCheckpointFields): void {
    const editedTagId = sheet.subject?.nfcTagId;
    field.onChange(
      editedTagId
        ? checkpoints.map((item) => (item.nfcTagId === editedTagId ? saved : item))
        : [...checkpoints, saved],
    );
  }

  return (
    <Field
      ref={ref}
      label={t('patrols.checkpoints.title')}
      hint={t('patrols.form.checkpointsHint')}
      error={fieldState.error?.message}
    >
      <View style={styles.content}>
        {checkpoints.length > 0 && (
          <>
            <PatrolMap
              checkpoints={checkpoints.map((item) => ({
                ...item,
                visitedAt: null,
                skipReason: null,
              }))}
            />
            <ListCard>
              {checkpoints.map((checkpoint, index) => (
                <ListRow
                  key={checkpoint.nfcTagId}
                  leading={<CheckpointNumber index={index} tone="accent" />}
                  title={checkpoint.name}
                  subtitle={checkpoint.nfcTagId}
                  onPress={() => sheet.open(checkpoint)}
                  controls={
                    <>
                      <IconButton
                        variant="plain"
                        icon="arrow-up"
                        label={t('patrols.form.moveUp', { name: checkpoint.name })}
                        isDisabled={index === 0}
                        onPress={() => moveCheckpoint(index, index - 1)}
                      />
                      <IconButton
                        variant="plain"
                        icon="arrow-down"
                        label={t('patrols.form.moveDown', { name: checkpoint.name })}
                        isDisabled={index === checkpoints.length - 1}
                        onPress={() => moveCheckpoint(index, index + 1)}
                      />
                    </>
                  }
                />
              ))}
            </ListCard>
          </>
        )}
        <Button
          variant="tinted"
          icon="add"
          label={t('patrols.form.addCheckpoint')}
          isDisabled={checkpoints.length >= MAX_CHECKPOINT_COUNT}
          onPress={() => sheet.open()}
        />
      </View>
      <CheckpointSheet
        key={sheet.key}
        isVisible={sheet.isVisible}
        checkpoint={sheet.subject}
        others={others}
        onSave={saveCheckpoint}
        onRemove={() => field.onChange(others)}
        onClose={sheet.close}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
