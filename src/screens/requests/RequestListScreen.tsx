import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useHome } from '@/hooks/useHome';
import { useApprovalCounts } from '@/hooks/useRequests';
import { useIsManager } from '@/hooks/useServices';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';
import { ApprovalList } from '@/screens/approvals/ApprovalList';
import { ListSegments } from '@/screens/approvals/ListSegments';

import { OwnRequestList } from './OwnRequestList';
import { RequestTypeSheet } from './RequestTypeSheet';

type Segment = 'mine' | 'awaiting_me';

export function RequestListScreen(): ReactElement {
  const isManager = useIsManager();
  const holdsStep = useHome().data?.requests.holdsStep ?? false;
  const { requestCount } = useApprovalCounts();
  const [segment, setSegment] = useState<Segment>('mine');
  const typeSheet = useSheet();
  // Managers decide in their Approvals tab.
  const hasSegments = holdsStep && !isManager;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('requests.title')}
          subtitle={isManager ? t('requests.mineAndStaff') : null}
          trailing={
            <IconButton
              variant="primary"
              icon="add"
              label={t('requests.new')}
              onPress={() => typeSheet.open()}
            />
          }
        />
      }
    >
      {hasSegments && (
        <ListSegments<Segment>
          label={t('requests.segments')}
          segments={[
            { value: 'mine', label: t('requests.mine') },
            { value: 'awaiting_me', label: t('approvals.toApprove'), count: requestCount },
          ]}
          value={segment}
          onChange={setSegment}
        />
      )}
      {hasSegments && segment === 'awaiting_me' ? (
        <ApprovalList scope="awaiting_me" />
      ) : (
        <OwnRequestList onAdd={() => typeSheet.open()} />
      )}
      <RequestTypeSheet isVisible={typeSheet.isVisible} onClose={typeSheet.close} />
    </Screen>
  );
}
