import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { Input } from './form/Input';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the accessible name. */
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({
  placeholder = t('common.search'),
  ...props
}: SearchFieldProps): ReactElement {
  return (
    <Input
      {...props}
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={200}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="secondary"
            label={t('components.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
