import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { LocalFile } from '@/device';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { t } from '@/i18n';
import { usePublishingStore } from '@/stores/publishingStore';
import {
  announcementSchema,
  suggestTitle,
  type AnnouncementValues,
} from '@/validators/announcement';

import { PdfField } from './PdfField';
import { usePublishAnnouncement } from './usePublishAnnouncement';

const EMPTY_VALUES: AnnouncementValues = { file: null, title: '' };

export function AnnouncementFormScreen(): ReactElement {
  const form = useForm({ resolver: zodResolver(announcementSchema), defaultValues: EMPTY_VALUES });
  const file = useWatch({ control: form.control, name: 'file' });
  const submission = useFormSubmission(form, {
    save: usePublishAnnouncement(),
    sentMessage: t('announcements.form.published'),
  });
  const stage = usePublishingStore(({ uploadedFileId }) =>
    uploadedFileId === file?.id ? 'notifying' : 'uploading',
  );

  function selectFile(pickedFile: LocalFile): void {
    const options = { shouldDirty: true, shouldValidate: true };
    const title = form.getValues('title');
    const hasTypedTitle = title !== '' && title !== (file && suggestTitle(file.name));
    if (!hasTypedTitle) form.setValue('title', suggestTitle(pickedFile.name), options);
    form.setValue('file', { ...pickedFile, id: randomUUID() }, options);
  }

  return (
    <FormScreen
      {...submission}
      submitLabel={t('announcements.form.publish')}
      header={
        <ScreenHeader title={t('announcements.new')} subtitle={t('announcements.form.subtitle')} />
      }
      footer={
        submission.isSubmitting && (
          <Banner
            tone="accent"
            icon="cloud-upload-outline"
            title={t(`announcements.form.stages.${stage}`)}
          />
        )
      }
    >
      <Controller
        control={form.control}
        name="file"
        render={({ field, fieldState }) => (
          <PdfField
            ref={field.ref}
            file={file}
            error={fieldState.error?.message}
            isDisabled={submission.isSubmitting}
            onPick={selectFile}
          />
        )}
      />
      <TextField
        control={form.control}
        name="title"
        label={t('announcements.form.title')}
        placeholder={t('announcements.form.titlePlaceholder')}
      />
    </FormScreen>
  );
}
