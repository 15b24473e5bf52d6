import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { pageStyles } from '@/components/pageStyles';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { AnnouncementSummary } from '@/services/generated/api';
import { deleteAnnouncement } from '@/services/operations/announcements';
import { spacing } from '@/theme';

export function ManagerActions({
  announcement: { id, title },
}: {
  announcement: AnnouncementSummary;
}): ReactElement {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const removal = useConfirmedAction({
    confirmation: {
      title: t('announcements.removeTitle', { title }),
      message: t('announcements.removeMessage'),
      confirmLabel: t('announcements.removeConfirm'),
      isDestructive: true,
    },
    submit: () =>
      outbox.submitEntry(deleteAnnouncement, { id }, { title, detail: t('announcements.remove') }),
    sentMessage: t('announcements.removed'),
    onDone: navigation.goBack,
  });
  return (
    <View style={styles.actions}>
      <Button
        variant="tinted"
        icon="people-outline"
        label={t('announcements.readers.title')}
        onPress={() => navigation.navigate('AnnouncementReaders', { announcementId: id })}
        style={pageStyles.fill}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('announcements.remove')}
        onPress={removal.onPress}
        isDisabled={removal.isBusy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
