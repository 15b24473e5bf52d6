import type { ReactElement } from 'react';

import { getNow } from '@/utils/dates';

import { usePanelConfig } from './context';
import { Section } from './Section';

export function PushSection(): ReactElement {
  const { controls } = usePanelConfig().device;

  function deliverMessage(): void {
    controls.deliverPushMessage({
      id: crypto.randomUUID(),
      kind: 'task_assigned',
      recordId: null,
      at: null,
      params: { title: 'Check the fire doors' },
      createdAt: getNow(),
      readAt: null,
    });
  }

  return (
    <Section title="Push">
      <button onClick={deliverMessage}>Deliver a push message</button>
    </Section>
  );
}
