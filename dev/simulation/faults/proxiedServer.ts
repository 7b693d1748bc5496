import { secondsInDay } from 'date-fns/constants';

import { ListenerSet } from '../../fakes/listenerSet';
import { advanceServerClock } from '../../serverControls';
import { createTestDatabaseUrl, startRealServer } from '../../testing/realServer';
import { startTcpProxy } from '../../testing/tcpProxy';

const DEFAULT_DATABASE_PORT = '5432';

export type TrafficCounter = 'databaseMessages' | 'httpBytes';

/** A real server with one proxy in front of it, and one between it and PostgreSQL. */
export interface ProxiedServer {
  url: string;
  deviceUrl: string;
  trafficListeners: ListenerSet<[TrafficCounter, number]>;
  getLog(): string;
  cutDatabaseConnections(): void;
  /** Sends SIGKILL at once, and resolves when the next process serves. */
  restart(): Promise<void>;
  /** Advances the server's clock first. The clock stays advanced even if the call rejects. */
  runMaintenance(elapsedDays: number): Promise<void>;
  stop(): Promise<void>;
}

export async function startProxiedServer(): Promise<ProxiedServer> {
  const trafficListeners = new ListenerSet<[TrafficCounter, number]>();
  const databaseUrl = createTestDatabaseUrl();
  databaseUrl.port ||= DEFAULT_DATABASE_PORT;
  const databaseProxy = await startTcpProxy(databaseUrl.href, {
    onChunk: () => trafficListeners.emit('databaseMessages', 1),
  });
  databaseUrl.port = new URL(databaseProxy.url).port;
  const server = await startRealServer({ DATABASE_URL: databaseUrl.href }).catch(async (error: unknown) => {
    await databaseProxy.stop();
    throw error;
  });
  const httpProxy = await startTcpProxy(server.url, {
    onChunk: (byteCount) => trafficListeners.emit('httpBytes', byteCount),
  });
  let clockOffsetSeconds = 0;

  return {
    url: server.url,
    deviceUrl: httpProxy.url,
    trafficListeners,
    getLog: server.getLog,
    cutDatabaseConnections: databaseProxy.dropConnections,
    async restart() {
      await server.kill();
      await server.start({ CLOCK_OFFSET_SECONDS: String(clockOffsetSeconds) });
    },
    async runMaintenance(elapsedDays) {
      clockOffsetSeconds += elapsedDays * secondsInDay;
      await advanceServerClock(server.url, elapsedDays * secondsInDay);
    },
    async stop() {
      await httpProxy.stop();
      await server.stop();
      await databaseProxy.stop();
    },
  };
}
