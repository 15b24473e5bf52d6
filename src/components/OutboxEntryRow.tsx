import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveRun } from '@/hooks/useActivePatrol';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { describeRefusal } from '@/services/errors';
import type { OutboxEntry, SyncState } from '@/services/outbox/types';
import { spacing, type Tone } from '@/theme';
import { formatDateTime } from '@/utils/dates';

import { confirmAction } from './confirmAction';
import { ROW_INSET } from './Divider';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { ListRow } from './ListRow';
import { showErrorToast } from './showToast';
import { StatusPill } from './StatusPill';
import { Text } from './Text';
import { TextLink, type Action } from './TextLink';

const STATE_STYLES: Record<SyncState, { icon: IconName; tone: Tone }> = {
  local: { icon: 'cloud-offline-outline', tone: 'warning' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

interface OutboxEntryRowProps {
  entry: OutboxEntry;
  /** A further link beside Retry and Discard, such as reopening the form. */
  action?: Action;
}

export function OutboxEntryRow({ entry, action }: OutboxEntryRowProps): ReactElement {
  const outbox = useOutbox();
  const { icon, tone } = STATE_STYLES[entry.state];
  const { title, detail } = entry.label;
  // The next scan would queue the patrol in progress again.
  const canDiscard = useActiveRun()?.id !== entry.id;

  async function discardAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage', { title }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardEntry(entry);
  }

  return (
    <View>
      <ListRow
        leading={<IconSquare icon={icon} tone={tone} />}
        title={title}
        subtitle={detail ?? formatDateTime(entry.createdAt)}
        trailing={<StatusPill label={t(`outbox.states.${entry.state}`)} tone={tone} />}
      />
      {(entry.state === 'local' || entry.state === 'failed') && (
        <View style={styles.footer}>
          <Text variant="detail" color={tone} style={styles.reason}>
            {entry.refusal ? describeRefusal(entry.refusal) : t('outbox.willSend')}
          </Text>
          <View style={styles.actions}>
            {action && <TextLink {...action} />}
            <TextLink
              label={t('common.retry')}
              onPress={() => outbox.retryEntry(entry.id).catch(showErrorToast)}
            />
            {canDiscard && (
              <TextLink
                label={t('common.discard')}
                color="danger"
                onPress={() => discardAfterConfirmation().catch(showErrorToast)}
              />
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A short reason shares its line with the actions, and a long one pushes them down.
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
    paddingHorizontal: ROW_INSET,
  },
  reason: { flexShrink: 1 },
  actions: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
});
