import type { Unsubscribe } from '@/platform/clock';
import type { ConnectionType, Network } from '@/platform/network';
import type { Platform } from '@/platform/platform';

import { ListenerSet } from './listenerSet';
import { applyNetworkFault, type NetworkFault } from './networkFault';

interface RecordedRequest {
  method: string;
  path: string;
  /** Method and path, as in `PUT /uploads/1/parts/0`. Patterns match against it. */
  line: string;
  bodyBytes: number;
  connectionType: ConnectionType;
}

type Interceptor = (request: RecordedRequest, send: () => Promise<Response>) => Promise<Response>;

interface FaultOptions {
  /** By default, every request. */
  match?: RegExp;
  /** How many matching requests succeed first. */
  skipCount?: number;
  /** How many then fail. By default one; may be Infinity. */
  count?: number;
}

function getBodyBytes(body: RequestInit['body']): number {
  if (!body) return 0;
  if (typeof body === 'string') return body.length;
  if ('byteLength' in body) return body.byteLength;
  throw new Error('body must be a string or a typed array: a phone buffers or base64-encodes other types');
}

/** The phone's connection, and the `fetch` that depends on it. */
export class FakeNetwork implements Network {
  /** Every request that left the phone. */
  readonly requests: RecordedRequest[] = [];
  private readonly interceptors = new Set<Interceptor>();
  private readonly listeners = new ListenerSet<[ConnectionType]>();

  constructor(
    private readonly serverFetch: Platform['fetch'],
    private readonly state = new Map<string, ConnectionType>(),
  ) {}

  get connectionType(): ConnectionType {
    return this.state.get('connectionType') ?? 'wifi';
  }

  async getConnectionType(): Promise<ConnectionType> {
    return this.connectionType;
  }

  addChangeListener(listener: (connectionType: ConnectionType) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  /** `none` also fails the requests in flight. */
  setConnectionType(connectionType: ConnectionType): void {
    this.state.set('connectionType', connectionType);
    this.listeners.emit(connectionType);
  }

  addInterceptor(interceptor: Interceptor): Unsubscribe {
    this.interceptors.add(interceptor);
    return () => void this.interceptors.delete(interceptor);
  }

  injectFault(
    fault: NetworkFault,
    { match = /./, skipCount = 0, count = 1 }: FaultOptions = {},
  ): Unsubscribe {
    let matchCount = 0;
    return this.addInterceptor((request, send) => {
      if (!match.test(request.line)) return send();
      matchCount += 1;
      return matchCount > skipCount && matchCount <= skipCount + count
        ? applyNetworkFault(fault, send)
        : send();
    });
  }

  countRequests(match: RegExp): number {
    return this.requests.filter((request) => match.test(request.line)).length;
  }

  /** Like a phone's, it has no timeout, and an abort rejects with a generic error. */
  readonly fetch: Platform['fetch'] = async (url, init) => {
    const { connectionType } = this;
    if (connectionType === 'none' || init.signal?.aborted) throw new Error('fetch failed');
    const method = init.method ?? 'GET';
    const path = new URL(url).pathname;
    const request = {
      method,
      path,
      line: `${method} ${path}`,
      bodyBytes: getBodyBytes(init.body),
      connectionType,
    };
    this.requests.push(request);
    const send = [...this.interceptors].reduceRight<() => Promise<Response>>(
      (sendNext, interceptor) => () => interceptor(request, sendNext),
      () => this.serverFetch(url, init),
    );

    return new Promise((resolve, reject) => {
      const failRequest = (): void => reject(new Error('fetch failed'));
      init.signal?.addEventListener('abort', failRequest);
      const unsubscribe = this.listeners.add((type) => type === 'none' && failRequest());
      void send()
        .then(resolve, (cause: unknown) => reject(new Error('fetch failed', { cause })))
        .finally(() => {
          unsubscribe();
          init.signal?.removeEventListener('abort', failRequest);
        });
    });
  };
}
