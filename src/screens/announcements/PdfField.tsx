import type { ReactElement, Ref } from 'react';

import { Field, type FieldHandle } from '@/components/form/Field';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { LocalFile } from '@/device';
import { usePickDocument } from '@/hooks/usePickDocument';
import { t } from '@/i18n';
import { formatFileSize } from '@/utils/fileSizes';
import { PDF_LIMIT_MB } from '@/validators/announcement';

interface PdfFieldProps {
  ref: Ref<FieldHandle>;
  file: LocalFile | null;
  error?: string;
  isDisabled: boolean;
  onPick(file: LocalFile): void;
}

export function PdfField({ ref, file, error, isDisabled, onPick }: PdfFieldProps): ReactElement {
  const pickPdf = usePickDocument(['application/pdf'], onPick);
  const replaceAction = { label: t('announcements.form.replaceFile'), onPress: pickPdf };
  return (
    <Field ref={ref} label={t('announcements.form.file')} error={error}>
      <ListCard>
        {file ? (
          <ListRow
            leading={<IconSquare icon="document-text-outline" tone={error ? 'danger' : 'info'} />}
            title={file.name}
            subtitle={formatFileSize(file.sizeBytes)}
            action={isDisabled ? undefined : replaceAction}
          />
        ) : (
          <ListRow
            leading={<IconSquare icon="cloud-upload-outline" tone="accent" />}
            title={t('announcements.form.chooseFile')}
            titleColor="accent"
            subtitle={t('announcements.form.fileHint', { limitMb: PDF_LIMIT_MB })}
            onPress={pickPdf}
          />
        )}
      </ListCard>
    </Field>
  );
}
