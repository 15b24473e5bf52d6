import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { ScrollToFieldContext } from './FieldScrollContent';

export interface FieldHandle {
  /** Scrolls the field into view. A failed submit calls it on the form's first invalid field. */
  focus(): void;
}

interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint and is announced to screen readers. */
  error?: string;
  /** The controller's `ref`, unless a text input takes it. */
  ref?: Ref<FieldHandle>;
  children?: ReactNode;
}

/** The label, hint and error around a control. */
export function Field({ label, hint, error, ref, children }: FieldProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) scrollToField?.(viewRef.current);
    },
  }));
  useAnnouncement(error);
  return (
    <View ref={viewRef} style={styles.field}>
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
