import { act, fireEvent, screen } from '@testing-library/react-native';

/** Longer than a sheet's transition and a search's debounce. */
const SETTLE_MS = 500;

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

function settleTimers(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

/** Presses a control, then lets the requests and transitions that it started finish. */
export async function pressControl(role: ControlRole, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settleTimers();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleTimers();
}
