import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { createGuardedClose } from '@/components/confirmDiscard';
import { LocationField } from '@/components/form/LocationField';
import { TagField } from '@/components/form/TagField';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Row';
import { t } from '@/i18n';
import type { PatrolCheckpointFields } from '@/services/generated/api';
import { buildCheckpointSchema } from '@/validators/patrol';
import { EMPTY_POSITION, toPositionText } from '@/validators/position';

interface CheckpointSheetProps {
  isVisible: boolean;
  /** The checkpoint to edit. Omit it to add one. */
  checkpoint?: PatrolCheckpointFields;
  others: PatrolCheckpointFields[];
  onSave(checkpoint: PatrolCheckpointFields): void;
  onRemove(): void;
  onClose(): void;
}

/** Give it the `key` of `useSheet`. */
export function CheckpointSheet({
  isVisible,
  checkpoint,
  others,
  onSave,
  onRemove,
  onClose,
}: CheckpointSheetProps): ReactElement {
  // A new checkpoint starts at the previous one, so that the map opens on the site.
  const initialPosition = checkpoint ?? others.at(-1);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildCheckpointSchema(others)),
    defaultValues: {
      name: checkpoint?.name ?? '',
      nfcTagId: checkpoint?.nfcTagId ?? '',
      position: initialPosition ? toPositionText(initialPosition) : EMPTY_POSITION,
    },
  });
  const { isDirty } = formState;

  const saveCheckpoint = handleSubmit((fields) => {
    onSave(fields);
    onClose();
  });

  function removeCheckpoint(): void {
    onRemove();
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(checkpoint ? 'patrols.form.editCheckpoint' : 'patrols.form.newCheckpoint')}
      onClose={createGuardedClose(isDirty, onClose)}
      footer={
        <Row>
          {checkpoint && (
            <Button variant="danger" label={t('patrols.form.remove')} onPress={removeCheckpoint} />
          )}
          <Button label={t('common.done')} onPress={() => void saveCheckpoint()} />
        </Row>
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('patrols.form.checkpointName')}
        placeholder={t('patrols.form.checkpointPlaceholder')}
      />
      <TagField control={control} name="nfcTagId" label={t('patrols.form.tagId')} />
      <LocationField
        control={control}
        name="position"
        label={t('patrols.form.position')}
        hint={!checkpoint && initialPosition ? t('patrols.form.positionHint') : undefined}
      />
    </BottomSheet>
  );
}
