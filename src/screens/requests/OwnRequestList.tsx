import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { useUnsentEntries } from '@/hooks/useOutbox';
import { useRequests } from '@/hooks/useRequests';
import { useAccount } from '@/hooks/useServices';
import { t } from '@/i18n';
import { UnsentAccidents } from '@/screens/accidents/UnsentAccidents';
import type { RequestStatus, RequestType } from '@/services/generated/api';
import { createRequest } from '@/services/operations/requests';
import { spacing } from '@/theme';

import { REQUEST_TYPES } from './requestLabels';
import { RequestRow } from './RequestRow';
import { UnsentRequests } from './UnsentRequests';

const STATUSES: RequestStatus[] = ['pending', 'approved', 'rejected', 'cancelled'];

export function OwnRequestList({ onAdd }: { onAdd(): void }): ReactElement {
  const { employeeId } = useAccount();
  const [type, setType] = useState<RequestType | ''>('');
  const [status, setStatus] = useState<RequestStatus | ''>('');
  const query = useRequests({
    scope: 'mine',
    type: type || undefined,
    status: status || undefined,
  });
  const hasUnsentRequests = useUnsentEntries(createRequest).length > 0;

  const isFiltered = type !== '' || status !== '';
  const hasFilters = isFiltered || query.data?.pages[0]?.items.length !== 0;

  function clearFilters(): void {
    setType('');
    setStatus('');
  }

  return (
    <PagedList
      query={query}
      header={
        <>
          {hasFilters && (
            <View style={styles.filters}>
              <Chips<RequestType | ''>
                isScrollable
                label={t('requests.typeFilter')}
                options={[
                  { value: '', label: t('requests.all') },
                  ...REQUEST_TYPES.map((value) => ({
                    value,
                    label: t(`requests.types.${value}.name`),
                  })),
                ]}
                value={type}
                onChange={setType}
              />
              <Chips<RequestStatus | ''>
                isScrollable
                label={t('requests.statusFilter')}
                options={[
                  { value: '', label: t('requests.anyStatus') },
                  ...STATUSES.map((value) => ({ value, label: t(`requests.statuses.${value}`) })),
                ]}
                value={status}
                onChange={setStatus}
              />
            </View>
          )}
          <UnsentRequests />
          <UnsentAccidents />
        </>
      }
      renderItem={(request) => (
        <RequestRow request={request} showsEmployee={request.employeeId !== employeeId} />
      )}
      empty={
        isFiltered ? (
          <EmptyState
            icon="funnel-outline"
            title={t('requests.noMatchTitle')}
            message={t('requests.noMatchMessage')}
            action={{ label: t('requests.clearFilters'), onPress: clearFilters }}
          />
        ) : (
          !hasUnsentRequests && (
            <EmptyState
              icon="document-text-outline"
              title={t('requests.emptyTitle')}
              message={t('requests.emptyMessage')}
              action={{ label: t('requests.new'), icon: 'add', onPress: onAdd }}
            />
          )
        )
      }
    />
  );
}

const styles = StyleSheet.create({ filters: { gap: spacing.sm } });
