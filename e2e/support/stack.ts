/** The servers of this run, which the global setup started. */
export interface Stack {
  apiUrl: string;
  devServerUrl: string;
  appUrl: string;
  /** Removed when the run ends. */
  runDirectory: string;
}

/** The environment is what Playwright passes from the global setup to its workers. */
export function setStack(stack: Stack): void {
  process.env.E2E_STACK = JSON.stringify(stack);
}

export function getStack(): Stack {
  if (!process.env.E2E_STACK) throw new Error('E2E_STACK is not set: the global setup has not run');
  return JSON.parse(process.env.E2E_STACK);
}
