import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Touchable } from '@/components/Touchable';
import { useHome } from '@/hooks/useHome';
import { useNow } from '@/hooks/useNow';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { formatLongDate, formatTime, getDatePart } from '@/utils/dates';

function getGreeting(now: string): string {
  const time = formatTime(now);
  if (time < '04:00' || time >= '18:00') return t('home.greetings.evening');
  return t(time < '12:00' ? 'home.greetings.morning' : 'home.greetings.afternoon');
}

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const { fullName, role } = useAccount();
  const unreadCount = useHome().data?.unreadNotificationCount;
  const now = useNow();
  const openProfile = (): void =>
    role === 'manager'
      ? navigation.navigate('Profile')
      : navigation.navigate('Tabs', { screen: 'ProfileTab' });
  return (
    <ScreenHeader
      variant="home"
      title={fullName}
      subtitle={role === 'manager' ? formatLongDate(getDatePart(now)) : getGreeting(now)}
      trailing={
        <>
          <IconButton
            icon="notifications-outline"
            label={t('notifications.title')}
            count={unreadCount}
            onPress={() => navigation.navigate('Notifications')}
          />
          <Touchable aria-label={t('home.openProfile')} onPress={openProfile}>
            <Avatar name={fullName} size="medium" />
          </Touchable>
        </>
      }
    />
  );
}
