import type { ReactElement, ReactNode } from 'react';
import { Button, Modal, Text } from 'react-native';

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
    <Modal onRequestClose={onDismiss}>
      <Text role="heading">{title}</Text>
      {children}
      <Button title={t('common.done')} disabled={!canConfirm} onPress={onConfirm} />
    </Modal>
  );
}
