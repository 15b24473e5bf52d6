import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint and is announced to screen readers. */
  error?: string;
  children?: ReactNode;
}

/** The label, hint and error around a control. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="detail" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  error: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  errorText: { flex: 1 },
});
