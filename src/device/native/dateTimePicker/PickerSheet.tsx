import type { ReactElement, ReactNode } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { t } from '@/i18n';

interface PickerSheetProps {
  title: string;
  canConfirm?: boolean;
  onConfirm(): void;
  onDismiss(): void;
  children: ReactNode;
}

export function PickerSheet(props: PickerSheetProps): ReactElement {
  const { title, canConfirm = true, onConfirm, onDismiss, children } = props;
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} isDisabled={!canConfirm} onPress={onConfirm} />}
    >
      {children}
    </BottomSheet>
  );
}
