import './panel.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { PanelContext, type PanelConfig } from './context';
import { Panel } from './Panel';

/** Renders the panel in a React root of its own, so that it shares no state with the app. */
export function mountPanel(config: PanelConfig): void {
  const container = document.body.appendChild(document.createElement('aside'));
  container.id = 'dev-panel';

  // An open Modal takes the focus back from a listener on the document, which this one precedes.
  window.addEventListener(
    'focus',
    (event) => {
      if (event.target instanceof Node && container.contains(event.target)) event.stopPropagation();
    },
    { capture: true },
  );

  // TanStack Query's online state is global, and the app ties it to airplane mode.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  createRoot(container).render(
    <PanelContext value={config}>
      <QueryClientProvider client={queryClient}>
        <Panel />
      </QueryClientProvider>
    </PanelContext>,
  );
}
