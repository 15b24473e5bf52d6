/** The real outbox and patrol recorder, on a network and a server whose faults a test controls. */
import type { FileStore } from '@/device';
import { createApi } from '@/services/api';
import type { PatrolRunSync } from '@/services/generated/api';
import { syncPatrol } from '@/services/operations/patrols';
import { Outbox } from '@/services/outbox/Outbox';
import { PatrolRecorder } from '@/services/patrols/PatrolRecorder';

export const FAULTS = [
  'none',
  'offline',
  'requestLost',
  'responseLost',
  'serverError',
  'tokenExpired',
  // Neither ever answers, so the next restart happens in the middle of the upload.
  'requestStalled',
  'responseStalled',
] as const;

export const REFUSED_ROUTE_ID = 'refused-route';

interface ReceivedCopy {
  accountId: string;
  run: PatrolRunSync;
}

function createErrorResponse(status: number, code: string): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify({ code, message: code, params: {} }), { status, headers });
}

export class FaultyPhone {
  fault: (typeof FAULTS)[number] = 'none';
  /** Every copy that the server accepted, oldest first. */
  readonly receivedCopies: ReceivedCopy[] = [];
  accountId = '';
  outbox!: Outbox;
  recorder!: PatrolRecorder;

  /** Drops everything in memory, as a restart or a new sign-in does. */
  async launchApp(accountId: string): Promise<void> {
    this.outbox?.stop();
    this.accountId = accountId;
    this.outbox = new Outbox({
      accountId,
      api: createApi({
        apiUrl: 'http://api.test',
        fetch: (request) => this.receiveRequest(accountId, request),
      }),
      fileStore: {} as FileStore,
      operations: [syncPatrol],
      isOnline: () => this.fault !== 'offline',
      onSent() {},
      onFailed() {},
    });
    this.recorder = new PatrolRecorder(accountId, this.outbox);
    // In the app's order: a screen's effect runs before the one that starts the outbox.
    await Promise.all([this.recorder.restoreRun(), this.outbox.start()]);
  }

  /** Ends the app after `action` wrote the run's own store and before it wrote the outbox. */
  async crashDuring(action: () => Promise<unknown>): Promise<void> {
    this.outbox.enqueueEntry = () => Promise.reject(new Error('The app was killed'));
    await Promise.allSettled([action()]);
    await this.launchApp(this.accountId);
  }

  private async receiveRequest(accountId: string, request: Request): Promise<Response> {
    const { fault } = this;
    const run = (await request.json()) as PatrolRunSync;
    const noResponse = new Promise<never>(() => {});
    if (fault === 'offline' || fault === 'requestLost') throw new TypeError('Request lost');
    if (fault === 'requestStalled') return noResponse;
    if (fault === 'serverError') return createErrorResponse(500, 'internal_error');
    if (fault === 'tokenExpired') return createErrorResponse(401, 'invalid_token');
    if (run.routeId === REFUSED_ROUTE_ID) return createErrorResponse(404, 'not_found');
    this.receivedCopies.push({ accountId, run });
    if (fault === 'responseLost') throw new TypeError('Response lost');
    return fault === 'responseStalled' ? noResponse : new Response(null, { status: 204 });
  }
}
