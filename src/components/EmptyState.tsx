import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Text } from './Text';
import type { Action } from './TextLink';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action & { icon?: IconName; isBusy?: boolean };
  /** A one-row card, for an empty section among others. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  if (isCompact) {
    return (
      <ListCard>
        <ListRow
          leading={<IconSquare icon={icon} tone={tone} />}
          title={title}
          subtitle={message}
          action={action}
        />
      </ListCard>
    );
  }
  return (
    <View style={styles.container}>
      <IconSquare icon={icon} tone={tone} size="large" />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} variant="tinted" style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl + spacing.md,
  },
  texts: { width: '100%', maxWidth: 320, gap: spacing.xs + 2 },
  button: { paddingHorizontal: spacing.xl, marginHorizontal: -spacing.lg },
});
