import type { ErrorResponse, paths } from '@/services/generated/api';

type Method = 'get' | 'post' | 'patch' | 'put' | 'delete';

type PathsWith<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

type SuccessBody<Path extends keyof paths, M extends Method> = paths[Path][M] extends {
  responses:
    | { 200: { content: { 'application/json': infer Body } } }
    | { 201: { content: { 'application/json': infer Body } } };
}
  ? Body
  : undefined;

type ListItem<Path extends PathsWith<'get'>> =
  SuccessBody<Path, 'get'> extends { items: (infer Item)[] } ? Item : never;

interface StoredRecord {
  id: string;
}

export interface ReceivedRequest {
  method: Method;
  path: string;
  query: URLSearchParams;
  body: unknown;
}

interface Handler {
  method: Method;
  pathPattern: RegExp;
  createResponse(): Response;
}

function createJsonResponse(body: unknown, status = 200): Response {
  if (body === undefined) return new Response(null, { status: 204 });
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

function createErrorResponse(
  status: number,
  code: ErrorResponse['code'],
  params: ErrorResponse['params'],
): Response {
  return createJsonResponse(
    { code, params, message: `code=${code}` } satisfies ErrorResponse,
    status,
  );
}

/** A `fetch` for component tests. It stores and returns records, and holds no business rules. */
export class InMemoryServer {
  readonly requests: ReceivedRequest[] = [];
  private readonly collections = new Map<string, StoredRecord[]>();
  private handlers: Handler[] = [];
  private writesReleased?: Promise<void>;

  /** Makes records available at `path` and at `path/{id}`. */
  addRecords<Path extends PathsWith<'get'>>(
    path: Path,
    records: (ListItem<Path> & StoredRecord)[],
  ): void {
    this.getRecords(path).push(...records);
  }

  getRecords(path: string): StoredRecord[] {
    const records = this.collections.get(path) ?? [];
    this.collections.set(path, records);
    return records;
  }

  /** The bodies sent to one operation, oldest first. */
  getBodies(method: Method, path: string): unknown[] {
    return this.requests
      .filter((request) => request.method === method && request.path === path)
      .map(({ body }) => body);
  }

  setResponse<M extends Method, Path extends PathsWith<M>>(
    method: M,
    path: Path,
    body: SuccessBody<Path, M>,
  ): void {
    this.addHandler(method, path, () => createJsonResponse(body));
  }

  setRefusal<M extends Method>(
    method: M,
    path: PathsWith<M>,
    {
      status = 422,
      code,
      params = {},
    }: { status?: number } & Pick<ErrorResponse, 'code'> & Partial<ErrorResponse>,
  ): void {
    this.addHandler(method, path, () => createErrorResponse(status, code, params));
  }

  setNetworkFailure<M extends Method>(method: M, path: PathsWith<M>): void {
    this.addHandler(method, path, () => {
      throw new TypeError('Network request failed');
    });
  }

  /** Keeps every request but a GET waiting until the returned function is called. */
  holdWrites(): () => void {
    let releaseWrites = (): void => undefined;
    this.writesReleased = new Promise((resolve) => (releaseWrites = resolve));
    return releaseWrites;
  }

  /** Ends a refusal or a failure: the operation stores and returns records again. */
  removeHandlers<M extends Method>(method: M, path: PathsWith<M>): void {
    this.handlers = this.handlers.filter(
      (handler) => handler.method !== method || !handler.pathPattern.test(path),
    );
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    const url = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const received: ReceivedRequest = {
      method: request.method.toLowerCase() as Method,
      path: url.pathname,
      query: url.searchParams,
      body: isJson ? await request.json() : undefined,
    };
    this.requests.push(received);
    if (received.method !== 'get') await this.writesReleased;
    const handler = this.handlers.find(
      ({ method, pathPattern }) => method === received.method && pathPattern.test(received.path),
    );
    return handler?.createResponse() ?? this.serveCollection(received);
  };

  /** The newest handler of an operation wins. */
  private addHandler(method: Method, path: string, createResponse: () => Response): void {
    const pathPattern = new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`);
    this.handlers.unshift({ method, pathPattern, createResponse });
  }

  private serveCollection({ method, path, body }: ReceivedRequest): Response {
    const [, collectionPath = path, id] = /^(.+)\/([0-9a-f-]{36})$/.exec(path) ?? [];
    const records = this.getRecords(collectionPath);
    if (!id && method === 'get') return createJsonResponse({ items: records, nextCursor: null });
    if (!id && method === 'post') {
      if (body) records.push(body as StoredRecord);
      return createJsonResponse(body, 201);
    }
    const record = records.find((candidate) => candidate.id === id);
    if (!record) return createErrorResponse(404, 'not_found', {});
    if (method === 'delete') {
      records.splice(records.indexOf(record), 1);
      return createJsonResponse(undefined);
    }
    return createJsonResponse(Object.assign(record, body));
  }
}
