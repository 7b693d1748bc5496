import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { Transform } from 'node:stream';

const LOOPBACK_HOST = '127.0.0.1';
const MAX_IN_FLIGHT_BYTES = 2 * 1024 ** 2;

export interface TcpProxyOptions {
  /** Added to each round trip. */
  roundTripMs?: number;
  /** Shared by all connections, in each direction. */
  bitsPerSecond?: number;
  /** Returns after how many bytes, in both directions together, that connection is reset. Null keeps it. */
  getDropOffset?: (connectionIndex: number) => number | null;
  /** Called before a chunk is forwarded, in either direction. */
  onChunk?: (byteCount: number) => void;
}

interface TcpProxy {
  url: string;
  statistics: { connectionCount: number; dropCount: number; uploadedBytes: number; downloadedBytes: number };
  /** Resets every open connection. New ones are still accepted. */
  dropConnections(): void;
  stop(): Promise<void>;
}

/** One direction of the simulated link. */
interface Link {
  busyUntilMs: number;
}

/** Delivers each chunk when the link would, and applies backpressure like a TCP window. */
function createLinkStream(link: Link, options: TcpProxyOptions): Transform {
  const { roundTripMs = 0, bitsPerSecond = Infinity } = options;
  let delivery = Promise.resolve();
  let inFlightBytes = 0;
  let resumeInput: (() => void) | null = null;
  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      link.busyUntilMs =
        Math.max(link.busyUntilMs, performance.now()) + (chunk.length * 8_000) / bitsPerSecond;
      const arrivalMs = link.busyUntilMs + roundTripMs / 2;
      inFlightBytes += chunk.length;
      delivery = delivery.then(async () => {
        const delayMs = arrivalMs - performance.now();
        if (delayMs >= 1) await new Promise((resolve) => setTimeout(resolve, delayMs));
        inFlightBytes -= chunk.length;
        this.push(chunk);
        const resume = resumeInput;
        resumeInput = null;
        resume?.();
      });
      if (inFlightBytes < MAX_IN_FLIGHT_BYTES) callback();
      else resumeInput = callback;
    },
    flush(callback) {
      void delivery.then(() => callback());
    },
  });
}

/** Starts a proxy in front of a server on the loopback interface. */
export async function startTcpProxy(targetUrl: string, options: TcpProxyOptions = {}): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  if (target.hostname !== LOOPBACK_HOST) throw new Error(`targetUrl=${targetUrl} is not on ${LOOPBACK_HOST}`);
  const statistics = { connectionCount: 0, dropCount: 0, uploadedBytes: 0, downloadedBytes: 0 };
  const links = { uploadedBytes: { busyUntilMs: 0 }, downloadedBytes: { busyUntilMs: 0 } };
  const sockets = new Set<Socket>();

  const server = createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
    const upstream = connect({ host: LOOPBACK_HOST, port: Number(target.port), noDelay: true });
    let remainingBytes = options.getDropOffset?.(statistics.connectionCount) ?? Infinity;
    statistics.connectionCount += 1;

    function closeConnection(): void {
      client.destroy();
      upstream.destroy();
    }

    function forwardChunks(source: Socket, destination: Socket, direction: keyof typeof links): void {
      sockets.add(source);
      source.on('close', () => sockets.delete(source));
      source.on('error', closeConnection);
      source.on('data', (chunk) => {
        statistics[direction] += chunk.length;
        options.onChunk?.(chunk.length);
        remainingBytes -= chunk.length;
        if (remainingBytes >= 0 || client.destroyed) return;
        statistics.dropCount += 1;
        closeConnection();
      });
      source.pipe(createLinkStream(links[direction], options)).pipe(destination);
    }

    forwardChunks(client, upstream, 'uploadedBytes');
    forwardChunks(upstream, client, 'downloadedBytes');
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  function dropConnections(): void {
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    statistics,
    dropConnections,
    async stop() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
