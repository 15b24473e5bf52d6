import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ROW_INSET } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { pageStyles } from '@/components/pageStyles';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHome } from '@/hooks/useHome';
import { t } from '@/i18n';
import type { AnnouncementSummary } from '@/services/generated/api';
import { radii, sizes, spacing, useTheme } from '@/theme';
import { BYTES_PER_MB } from '@/utils/fileSizes';

import { usePdfFile } from './usePdfFile';
import { useReadState } from './useReadState';

const MAX_BANNER_COUNT = 3;
/** A larger file waits for a tap, to spare mobile data. */
const MAX_PREFETCH_BYTES = 2 * BYTES_PER_MB;

function UnreadBanner({ announcement }: { announcement: AnnouncementSummary }): ReactElement {
  const { navigate } = useNavigation();
  // Downloaded ahead, so that it also opens where there is no signal.
  usePdfFile(announcement, { isEnabled: announcement.sizeBytes <= MAX_PREFETCH_BYTES });
  return (
    <Touchable
      onPress={() => navigate('AnnouncementViewer', { announcementId: announcement.id })}
      style={styles.banner}
    >
      <Icon name="megaphone-outline" size={18} color="accent" />
      <Text variant="detail" color="accent" numberOfLines={2} style={pageStyles.fill}>
        <Text variant="label" color="accent">
          {t('announcements.newPrefix')}
        </Text>{' '}
        {announcement.title}
      </Text>
      <Icon name="chevron-forward" size={16} color="accent" />
    </Touchable>
  );
}

export function UnreadAnnouncements(): ReactElement | null {
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const { isRead } = useReadState();
  const unread = useHome().data?.announcements.unread.filter((item) => !isRead(item)) ?? [];
  if (unread.length === 0) return null;
  return (
    <View style={[styles.banners, { backgroundColor: colors.tones.accent.fill }]}>
      {unread.slice(0, MAX_BANNER_COUNT).map((announcement) => (
        <UnreadBanner key={announcement.id} announcement={announcement} />
      ))}
      {unread.length > MAX_BANNER_COUNT && (
        <Banner
          tone="accent"
          icon="albums-outline"
          title={t('announcements.moreUnread')}
          onPress={() => navigate('Announcements')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { borderRadius: radii.field },
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: ROW_INSET,
    paddingVertical: spacing.md,
  },
});
