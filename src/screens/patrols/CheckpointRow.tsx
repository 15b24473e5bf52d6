import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { t } from '@/i18n';
import type { PatrolCheckpointResult } from '@/services/generated/api';
import { formatTime } from '@/utils/dates';

import { CheckpointNumber } from './CheckpointNumber';

const OPEN_TONES = { next: 'accent', open: 'neutral', missed: 'danger' } as const;

interface CheckpointRowProps {
  checkpoint: PatrolCheckpointResult;
  index: number;
  /** How the row reads while the checkpoint is neither scanned nor skipped. */
  openState: keyof typeof OPEN_TONES;
  /** Offered as a link on the next checkpoint, and as a press on the other open ones. */
  onSkip?(): void;
}

export function CheckpointRow({
  checkpoint: { name, visitedAt, skipReason },
  index,
  openState,
  onSkip,
}: CheckpointRowProps): ReactElement {
  if (visitedAt === null) {
    const skipLabel = t('patrols.skip.actionFor', { name });
    const skipAction = onSkip && {
      label: t('patrols.skip.action'),
      accessibilityLabel: skipLabel,
      onPress: onSkip,
    };
    return (
      <ListRow
        leading={<CheckpointNumber index={index} tone={OPEN_TONES[openState]} />}
        title={name}
        subtitle={t(`patrols.checkpoints.${openState}`)}
        subtitleColor={openState === 'missed' ? 'danger' : 'secondary'}
        action={openState === 'next' ? skipAction : undefined}
        onPress={openState === 'next' ? undefined : onSkip}
        hasChevron={false}
      />
    );
  }
  const time = formatTime(visitedAt);
  return skipReason === null ? (
    <ListRow
      leading={<IconSquare size="small" icon="checkmark" tone="success" />}
      title={name}
      subtitle={t('patrols.checkpoints.scanned', { time })}
    />
  ) : (
    <ListRow
      leading={<IconSquare size="small" icon="alert" tone="warning" />}
      title={name}
      subtitle={t('patrols.checkpoints.skipped', { time, reason: skipReason })}
      subtitleColor="warning"
    />
  );
}
