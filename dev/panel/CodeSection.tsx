import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { usePanelConfig } from './context';
import { callDevServer, REFRESH_INTERVAL_MS, type MailedCode } from './devServer';
import { Section } from './Section';

const VISIBLE_CODE_COUNT = 3;

export function CodeSection(): ReactElement {
  const config = usePanelConfig();
  const codes = useQuery<MailedCode[]>({
    queryKey: ['codes'],
    queryFn: async () => (await callDevServer(config, '/codes')).json(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  return (
    <Section title="Last sign-in codes" error={codes.error}>
      {codes.data?.length === 0 && <small>No code has been mailed yet.</small>}
      {codes.data?.slice(0, VISIBLE_CODE_COUNT).map(({ email, code, receivedAt }) => (
        <div key={`${email} ${code}`} className="row">
          <span>
            {email}
            <small>{new Date(receivedAt).toLocaleTimeString()}</small>
          </span>
          <code>{code}</code>
        </div>
      ))}
    </Section>
  );
}
