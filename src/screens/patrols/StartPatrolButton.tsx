import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/showToast';
import { useActiveRun } from '@/hooks/useActivePatrol';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { PatrolRouteCheck } from '@/services/generated/api';

export function StartPatrolButton({ route }: { route: PatrolRouteCheck }): ReactElement {
  const navigation = useNavigation();
  const { patrolRecorder } = useServices();
  const run = useActiveRun();
  const { mutate, isPending } = useMutation({
    mutationFn: () => patrolRecorder.startRun(route),
    onSuccess: () => navigation.dispatch(StackActions.replace('ActivePatrol')),
    onError: showErrorToast,
  });
  return (
    <>
      {run && run.route.id !== route.id && (
        <Banner
          tone="info"
          message={t('patrols.routes.otherInProgress', { name: run.route.name })}
        />
      )}
      <Button
        icon="walk-outline"
        label={t(run ? 'patrols.routes.resume' : 'patrols.routes.start')}
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
