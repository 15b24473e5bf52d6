import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { StatusPill } from '@/components/StatusPill';
import { useDevice } from '@/device';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { describeRefusal } from '@/services/errors';
import { syncInspection, type FinishedInspection } from '@/services/operations/inspections';
import type { OutboxEntry } from '@/services/outbox/types';

import { InspectionReport } from './InspectionReport';

interface UnsentInspectionProps {
  entry: OutboxEntry<FinishedInspection>;
}

/** One refused photo would otherwise keep every answer from the server. */
function SendWithoutPhotosButton({ entry }: UnsentInspectionProps): ReactElement {
  const { id, label, payload } = entry;
  const outbox = useOutbox();
  const { fileStore } = useDevice();
  const buttonLabel = t('inspections.result.sendWithoutPhotos');
  const action = useConfirmedAction({
    confirmation: {
      title: buttonLabel,
      message: t('inspections.result.sendWithoutPhotosMessage'),
      confirmLabel: t('common.continue'),
      isDestructive: true,
    },
    async submit() {
      const items = payload.items.map((item) => ({ ...item, photo: null }));
      await outbox.enqueueEntry(id, syncInspection, { ...payload, items }, label);
      await Promise.allSettled(
        payload.items.map(({ photo }) => photo && fileStore.deleteFile(photo)),
      );
      return { isSent: true, result: null };
    },
    sentMessage: t('inspections.run.finished'),
  });
  return <Button variant="secondary" label={buttonLabel} {...action} />;
}

export function UnsentInspection({ entry }: UnsentInspectionProps): ReactElement {
  const { state, refusal, payload } = entry;
  const navigation = useNavigation();
  const hasPhotos = payload.items.some(({ photo }) => photo);
  return (
    <>
      {refusal ? (
        <Banner
          tone="danger"
          title={t('outbox.totals.failed')}
          message={describeRefusal(refusal)}
          onPress={() => navigation.navigate('PendingRecords')}
        />
      ) : (
        <Banner
          icon="cloud-upload-outline"
          title={t(state === 'syncing' ? 'outbox.states.syncing' : 'outbox.willSend')}
        />
      )}
      {refusal && hasPhotos && <SendWithoutPhotosButton entry={entry} />}
      <InspectionReport
        items={payload.items}
        renderExtras={({ photo }) =>
          photo && <StatusPill icon="image-outline" label={t('inspections.result.unsentPhoto')} />
        }
      />
    </>
  );
}
