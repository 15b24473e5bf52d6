import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { ShiftReview, ShiftReviewAction } from '@/services/generated/api';
import type { Tone } from '@/theme';
import { formatDateTime } from '@/utils/dates';

import { describeTimes } from './describeTimes';

const ACTION_STYLES: Record<ShiftReviewAction, { icon: IconName; tone: Tone }> = {
  correction_requested: { icon: 'paper-plane-outline', tone: 'neutral' },
  correction_declined: { icon: 'close', tone: 'danger' },
  corrected: { icon: 'create-outline', tone: 'accent' },
  approved: { icon: 'checkmark', tone: 'success' },
};

/** Leaves out the pending request, which has its own card. */
export function ReviewHistory({ review }: { review: ShiftReview }): ReactElement | null {
  const entries = review.entries.filter(({ id }) => id !== review.pendingRequest?.id);
  if (entries.length === 0) return null;
  return (
    <Section label={t('shiftReviews.history')}>
      <ListCard>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            leading={<IconSquare {...ACTION_STYLES[entry.action]} />}
            title={t(`shiftReviews.actions.${entry.action}`, { name: entry.authorName })}
            subtitle={formatDateTime(entry.createdAt)}
          >
            {entry.clockInAt && <Text variant="label">{describeTimes(entry)}</Text>}
            {entry.reason && <Text variant="detail">{entry.reason}</Text>}
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}
