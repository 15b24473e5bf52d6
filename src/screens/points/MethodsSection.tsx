import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { PositionMap } from '@/components/PositionMap';
import { Section } from '@/components/Section';
import { t } from '@/i18n';
import { METHOD_STYLES } from '@/screens/clock/methods';
import type { PointDetail, VerificationMethod } from '@/services/generated/api';

export function MethodsSection({ point }: { point: PointDetail }): ReactElement {
  const { name, methods, lat, lng, radiusM } = point;
  const descriptions: Record<VerificationMethod, string | null> = {
    gps: t('points.gpsSummary', { radiusM, lat, lng }),
    qr: t('points.qr.summary'),
    nfc: point.nfcTagId,
    bluetooth: point.beaconUuid,
  };
  return (
    <Section label={t('points.methods')}>
      <ListCard>
        {methods.map((method) => (
          <ListRow
            key={method}
            leading={<IconSquare {...METHOD_STYLES[method]} />}
            title={t(`clock.methods.${method}.name`)}
            subtitle={descriptions[method]}
          />
        ))}
      </ListCard>
      {methods.includes('gps') && lat !== null && lng !== null && (
        <PositionMap label={name} position={{ lat, lng }} radiusM={radiusM} />
      )}
    </Section>
  );
}
