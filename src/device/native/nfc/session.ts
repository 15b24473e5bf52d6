interface NfcSessionOptions {
  /** Whether a session that the system ends is opened again. */
  isContinuous: boolean;
  onTag(tagId: string): void;
  onError(error: unknown): void;
}

/** Opens a reader session, and returns the function that closes it. */
export type StartNfcSession = (options: NfcSessionOptions) => () => void;
