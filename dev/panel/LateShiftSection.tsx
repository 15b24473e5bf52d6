import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { usePanelConfig } from './context';
import { callDevServerAsUser } from './devServer';
import { Section } from './Section';

export function LateShiftSection(): ReactElement {
  const config = usePanelConfig();
  const planShift = useMutation({
    mutationFn: () => callDevServerAsUser(config, 'POST', '/late-shift'),
  });

  return (
    <Section title="Late arrival" error={planShift.error}>
      <button disabled={planShift.isPending} onClick={() => planShift.mutate()}>
        Plan a shift that began 25 minutes ago
      </button>
      {planShift.isSuccess && <small role="status">Planned for the signed-in user.</small>}
    </Section>
  );
}
