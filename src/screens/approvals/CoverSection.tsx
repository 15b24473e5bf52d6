import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { EmployeePickerSheet } from '@/components/form/EmployeePickerSheet';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useCoverAvailability } from '@/hooks/useRequests';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';
import { describeError } from '@/services/errors';
import type { CoverAvailability, RequestDetail } from '@/services/generated/api';
import type { Reference } from '@/validators/references';

function describeAvailability({ shiftCount, freeShiftCount }: CoverAvailability): string {
  if (shiftCount === 0) return t('approvals.cover.available');
  if (freeShiftCount === shiftCount) return t('approvals.cover.freeForAll', { count: shiftCount });
  return t('approvals.cover.freeForSome', { freeShiftCount, shiftCount });
}

interface ChosenCoverRowProps {
  requestId: string;
  cover: Reference;
  onChange(): void;
}

function ChosenCoverRow({ requestId, cover, onChange }: ChosenCoverRowProps): ReactElement {
  const { data, error } = useCoverAvailability(requestId, cover.id);
  return (
    <ListRow
      leading={<Avatar name={cover.name} />}
      title={cover.name}
      subtitle={error ? describeError(error) : data && describeAvailability(data)}
      subtitleColor={error ? 'danger' : 'secondary'}
      action={{ label: t('approvals.cover.change'), onPress: onChange }}
    />
  );
}

interface CoverSectionProps {
  request: RequestDetail;
  cover: Reference | null;
  onChange(cover: Reference | null): void;
}

function CoverPicker({ request, cover, onChange }: CoverSectionProps): ReactElement {
  const picker = useSheet();
  const removal = { label: t('approvals.cover.remove'), onPress: () => onChange(null) };
  const hasShifts = Boolean(request.impact?.shifts.length);
  return (
    <Section label={t('approvals.cover.title')} action={cover ? removal : undefined}>
      <ListCard>
        {cover ? (
          <ChosenCoverRow requestId={request.id} cover={cover} onChange={() => picker.open()} />
        ) : (
          <ListRow
            leading={<IconSquare icon="person-add-outline" tone="accent" />}
            title={t('approvals.cover.choose')}
            subtitle={t(hasShifts ? 'approvals.cover.takesOver' : 'approvals.cover.optional')}
            onPress={() => picker.open()}
          />
        )}
      </ListCard>
      <EmployeePickerSheet
        title={t('approvals.cover.title')}
        isVisible={picker.isVisible}
        onClose={picker.close}
        value={cover}
        onChange={onChange}
      />
    </Section>
  );
}

export function CoverSection(props: CoverSectionProps): ReactElement | null {
  const { cover, request } = props;
  if (request.canDecide) return <CoverPicker {...props} />;
  if (!cover || request.status === 'rejected' || request.status === 'cancelled') return null;
  return (
    <Section label={t('approvals.cover.title')}>
      <ListCard>
        <ListRow
          leading={<Avatar name={cover.name} />}
          title={cover.name}
          subtitle={
            request.status === 'approved'
              ? t('approvals.cover.tookOver', { count: request.coveredShiftCount })
              : t('approvals.cover.takesOver')
          }
        />
      </ListCard>
    </Section>
  );
}
