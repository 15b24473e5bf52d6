import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useApprovalCounts } from '@/hooks/useRequests';
import { t } from '@/i18n';
import { ShiftReviewsPane } from '@/screens/shiftReviews/ShiftReviewsPane';

import { ApprovalList, type ApprovalScope } from './ApprovalList';
import { ListSegments } from './ListSegments';

type Segment = ApprovalScope | 'shifts';

const SEGMENTS: Segment[] = ['awaiting_me', 'shifts', 'with_others', 'decided'];

export function ApprovalsScreen(): ReactElement {
  const navigation = useNavigation();
  const { requestCount, shiftCount } = useApprovalCounts();
  const counts: Partial<Record<Segment, number>> = {
    awaiting_me: requestCount,
    shifts: shiftCount,
  };
  const [segment, setSegment] = useState<Segment>('awaiting_me');

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('approvals.title')}
          trailing={
            <>
              <IconButton
                icon="git-branch-outline"
                label={t('workflows.title')}
                onPress={() => navigation.navigate('Workflows')}
              />
              <IconButton
                icon="document-text-outline"
                label={t('requests.mine')}
                onPress={() => navigation.navigate('Requests')}
              />
            </>
          }
        />
      }
    >
      <ListSegments<Segment>
        label={t('approvals.segmentsLabel')}
        segments={SEGMENTS.map((value) => ({
          value,
          label: t(`approvals.segments.${value}`),
          count: counts[value],
        }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'shifts' ? <ShiftReviewsPane /> : <ApprovalList key={segment} scope={segment} />}
    </Screen>
  );
}
