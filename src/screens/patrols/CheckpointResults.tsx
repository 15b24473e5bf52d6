import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { StatTile } from '@/components/StatTile';
import { t } from '@/i18n';
import type { PatrolCheckpointResult } from '@/services/generated/api';
import { countCheckpoints } from '@/services/patrols/localRun';

import { CheckpointRow } from './CheckpointRow';

interface CheckpointResultsProps {
  checkpoints: readonly PatrolCheckpointResult[];
  isEnded: boolean;
}

/** The totals of a run, then each checkpoint with its result. */
export function CheckpointResults({ checkpoints, isEnded }: CheckpointResultsProps): ReactElement {
  const { scanned, skipped, open } = countCheckpoints(checkpoints);
  return (
    <>
      <Row>
        <StatTile figure={scanned} label={t('patrols.summary.scanned')} />
        <StatTile
          figure={skipped}
          figureColor={skipped > 0 ? 'warning' : undefined}
          label={t('patrols.summary.skipped')}
        />
        <StatTile
          figure={open}
          figureColor={isEnded && open > 0 ? 'danger' : undefined}
          label={t('patrols.summary.open')}
        />
      </Row>
      <Section label={t('patrols.checkpoints.title')}>
        <ListCard>
          {checkpoints.map((checkpoint, index) => (
            <CheckpointRow
              key={index}
              checkpoint={checkpoint}
              index={index}
              openState={isEnded ? 'missed' : 'open'}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
