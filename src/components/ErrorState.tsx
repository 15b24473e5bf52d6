import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
  message: string;
  onRetry(): void;
  title?: string;
  icon?: IconName;
}

export function ErrorState({
  message,
  onRetry,
  title = t('components.loadFailed'),
  icon = 'alert-circle-outline',
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
