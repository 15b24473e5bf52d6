import { useState } from 'react';

interface SheetState<Subject> {
  /** Changes on each opening. As the sheet's `key`, it resets the sheet's form. */
  key: number;
  isVisible: boolean;
  /** The argument of `open`, kept while the sheet animates out. */
  subject?: Subject;
}

interface Sheet<Subject> extends SheetState<Subject> {
  open(subject?: Subject): void;
  close(): void;
}

export function useSheet<Subject = never>(): Sheet<Subject> {
  const [state, setState] = useState<SheetState<Subject>>({ key: 0, isVisible: false });
  return {
    ...state,
    open: (subject) => setState(({ key }) => ({ key: key + 1, isVisible: true, subject })),
    close: () => setState((current) => ({ ...current, isVisible: false })),
  };
}
