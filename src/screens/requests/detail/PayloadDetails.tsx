import type { ComponentProps, ReactElement } from 'react';

import { DetailRow } from '@/components/DetailRow';
import { ListCard } from '@/components/ListCard';
import { StoredPhoto } from '@/components/StoredPhoto';
import { t } from '@/i18n';
import type { RequestDetail } from '@/services/generated/api';
import { formatDateTime, formatTimeRange, getDatePart } from '@/utils/dates';

type Payload = RequestDetail['payload'];

/** A row without a value is left out. */
function listRows(payload: Payload): ComponentProps<typeof DetailRow>[] {
  switch (payload.type) {
    case 'leave':
      return [
        {
          label: t('requests.detail.halfDay'),
          value: payload.halfDay && t(`leave.halves.${payload.halfDay}`),
        },
        { label: t('requests.detail.note'), value: payload.note, isStacked: true },
      ];
    case 'overtime': {
      const isOvernight = getDatePart(payload.overtimeStart) !== getDatePart(payload.overtimeEnd);
      return [
        {
          label: t('requests.detail.time'),
          value: formatTimeRange(payload.overtimeStart, payload.overtimeEnd),
        },
        {
          label: t('requests.form.type'),
          value: t(`requests.overtimeTypes.${payload.overtimeType}`),
        },
        {
          label: t('requests.detail.ends'),
          value: isOvernight && formatDateTime(payload.overtimeEnd),
        },
        { label: t('requests.detail.note'), value: payload.note, isStacked: true },
      ];
    }
    case 'visit':
      return [
        { label: t('requests.form.clinic'), value: payload.clinicName },
        {
          label: t('requests.detail.document'),
          value: payload.photoUrl && <StoredPhoto fileUrl={payload.photoUrl} />,
          isStacked: true,
        },
      ];
    default:
      return [{ label: t('requests.form.reason'), value: payload.reason, isStacked: true }];
  }
}

export function PayloadDetails({ payload }: { payload: Payload }): ReactElement | null {
  const rows = listRows(payload).filter((row) => row.value);
  if (rows.length === 0) return null;
  return (
    <ListCard>
      {rows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
    </ListCard>
  );
}
