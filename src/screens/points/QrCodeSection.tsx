import { randomUUID } from 'expo-crypto';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type Svg from 'react-native-svg';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { PointDetail } from '@/services/generated/api';
import { updatePoint } from '@/services/operations/points';
import { spacing } from '@/theme';

import { QrPoster } from './QrPoster';
import { useSharePoster } from './useSharePoster';

export function QrCodeSection({ point }: { point: PointDetail }): ReactElement {
  const outbox = useOutbox();
  const posterRef = useRef<Svg>(null);
  const sharing = useSharePoster(posterRef, point.name);
  const regeneration = useConfirmedAction({
    confirmation: {
      title: t('points.qr.regenerateTitle'),
      message: t('points.qr.regenerateMessage'),
      confirmLabel: t('points.qr.regenerateConfirm'),
      isDestructive: true,
    },
    submit: () =>
      outbox.submitEntry(
        updatePoint,
        { id: point.id, body: { qrCode: randomUUID() } },
        { title: point.name, detail: t('points.qr.regenerate') },
      ),
    sentMessage: t('points.qr.regenerated'),
  });
  return (
    <Card style={styles.card}>
      <QrPoster ref={posterRef} name={point.name} value={point.qrCode} />
      <Button icon="share-outline" label={t('points.qr.share')} {...sharing} />
      <Button
        variant="secondary"
        size="small"
        icon="refresh"
        label={t('points.qr.regenerate')}
        {...regeneration}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
