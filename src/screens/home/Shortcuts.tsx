import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { t } from '@/i18n';
import type { home } from '@/i18n/en/home';
import type { Tone } from '@/theme';

/** Each is a route that opens without parameters. */
type Shortcut = keyof typeof home.shortcuts;

const SHORTCUT_STYLES: Record<Shortcut, { icon: IconName; tone: Tone }> = {
  Accidents: { icon: 'medkit-outline', tone: 'orange' },
  Announcements: { icon: 'megaphone-outline', tone: 'accent' },
  Holidays: { icon: 'sunny-outline', tone: 'warning' },
  MyShifts: { icon: 'calendar-outline', tone: 'info' },
  Organization: { icon: 'business-outline', tone: 'pink' },
  Points: { icon: 'location-outline', tone: 'info' },
  Requests: { icon: 'document-text-outline', tone: 'accent' },
  Timesheet: { icon: 'time-outline', tone: 'success' },
  Workflows: { icon: 'git-merge-outline', tone: 'success' },
};

export function Shortcuts({ label, routes }: { label: string; routes: Shortcut[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <Section label={label}>
      <ListCard>
        {routes.map((route) => (
          <ListRow
            key={route}
            leading={<IconSquare {...SHORTCUT_STYLES[route]} />}
            title={t(`home.shortcuts.${route}.title`)}
            subtitle={t(`home.shortcuts.${route}.hint`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
