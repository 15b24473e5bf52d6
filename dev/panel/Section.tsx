import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  error?: Error | null;
  children: ReactNode;
}

export function Section({ title, error, children }: SectionProps): ReactElement {
  return (
    <details open>
      <summary>{title}</summary>
      {children}
      {error && <p className="notice">{error.message}</p>}
    </details>
  );
}
