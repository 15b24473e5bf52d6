import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { StatusPill } from '@/components/StatusPill';
import { useRequest } from '@/hooks/useRequests';
import { t } from '@/i18n';
import { AffectedShifts, ImpactBanner } from '@/screens/approvals/AbsenceImpact';
import { CoverSection } from '@/screens/approvals/CoverSection';
import { DecisionButtons } from '@/screens/approvals/DecisionButtons';
import type { RequestDetail } from '@/services/generated/api';
import { formatDate, getDatePart } from '@/utils/dates';
import { toReference, type Reference } from '@/validators/references';

import { formatStep, getRequestName, STATUS_TONES } from '../requestLabels';
import { HistorySection } from './HistorySection';
import { PayloadDetails } from './PayloadDetails';
import { RequesterCard } from './RequesterCard';

function DetailHeader({ request }: { request: RequestDetail }): ReactElement {
  const { status } = request;
  const subtitle =
    status === 'pending' && request.stepCount > 1
      ? formatStep(request)
      : t('requests.detail.requestedOn', { date: formatDate(getDatePart(request.createdAt)) });
  return (
    <ScreenHeader
      title={getRequestName(request)}
      subtitle={subtitle}
      trailing={<StatusPill label={t(`requests.statuses.${status}`)} tone={STATUS_TONES[status]} />}
    />
  );
}

function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={136} radius="card" />
      <Skeleton height={72} radius="card" />
      <Skeleton height={186} radius="card" />
    </SkeletonGroup>
  );
}

export function RequestDetailScreen({
  route,
}: StaticScreenProps<{ requestId: string }>): ReactElement {
  const query = useRequest(route.params.requestId);
  // Undefined until the approver changes the cover that the request has.
  const [chosenCover, setChosenCover] = useState<Reference | null>();
  const request = query.data;
  if (!request) {
    return (
      <Screen header={<ScreenHeader title={t('requests.detail.title')} />}>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }

  const { canDecide, impact } = request;
  const storedCover = toReference(request.coverEmployeeId, request.coverName);
  const cover = canDecide && chosenCover !== undefined ? chosenCover : storedCover;
  return (
    <Screen
      header={<DetailHeader request={request} />}
      footer={canDecide ? <DecisionButtons request={request} cover={cover} /> : undefined}
      onRefresh={query.refetch}
    >
      <RequesterCard request={request} />
      {impact && <ImpactBanner impact={impact} employeeName={request.employeeName} />}
      <PayloadDetails payload={request.payload} />
      {request.type === 'leave' && (
        <CoverSection request={request} cover={cover} onChange={setChosenCover} />
      )}
      <HistorySection request={request} />
      {impact && <AffectedShifts shifts={impact.shifts} />}
    </Screen>
  );
}
