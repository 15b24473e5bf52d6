import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Carousel } from '@/components/Carousel';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';

import { WELCOME_PAGES } from './welcomePages';

/** The welcome pages again, opened from Profile. */
export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { role } = useAccount();
  return (
    <Carousel
      pages={WELCOME_PAGES[role]}
      finishLabel={t('common.done')}
      onFinish={navigation.goBack}
    />
  );
}
