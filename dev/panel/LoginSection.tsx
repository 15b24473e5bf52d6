import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { usePanelConfig } from './context';
import { callDevServer, type DemoLogin } from './devServer';
import { Section } from './Section';
import { signIn } from './signIn';

export function LoginSection(): ReactElement {
  const config = usePanelConfig();
  const logins = useQuery<DemoLogin[]>({
    queryKey: ['logins'],
    queryFn: async () => (await callDevServer(config, '/logins')).json(),
  });
  const signInMutation = useMutation({
    mutationFn: (login: DemoLogin) => signIn(config, login),
    onSuccess: () => window.location.reload(),
  });

  return (
    <Section title="Demo logins" error={signInMutation.error ?? logins.error}>
      {logins.data?.map((login) => (
        <div key={login.email} className="row">
          <span>
            {login.fullName} · {login.role}
            <small>{login.description}</small>
          </span>
          <button
            aria-label={`Sign in as ${login.fullName}`}
            disabled={signInMutation.isPending}
            onClick={() => signInMutation.mutate(login)}
          >
            Sign in
          </button>
        </div>
      ))}
    </Section>
  );
}
