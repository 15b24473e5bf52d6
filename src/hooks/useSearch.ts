import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

interface Search {
  text: string;
  setText(text: string): void;
  /** The trimmed `text`, updated once typing pauses. Pass it to the query. */
  term: string;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [term, setTerm] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setTerm(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, term };
}
