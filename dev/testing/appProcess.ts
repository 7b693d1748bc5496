import { mapValues } from 'es-toolkit';

import type { Unsubscribe } from '@/platform/clock';
import type { Platform } from '@/platform/platform';

import { createPendingPromise } from '../fakes/pendingPromise';

type AnyFunction = (...values: unknown[]) => unknown;

export interface AppProcess {
  platform: Platform;
  /** From now on the app gets no result, timer or event, and changes nothing. No `finally` block runs. */
  kill(): void;
}

/** Capabilities that only compute, so that a killed process can leave no trace through them. */
const UNGUARDED_MEMBERS: (keyof Platform)[] = ['cipher', 'deviceInfo', 'VideoView'];

/** Returns a view of `platform` for one run of the app. `onCall` reports each use of a capability. */
export function startAppProcess(platform: Platform, onCall: () => void): AppProcess {
  let isKilled = false;
  const subscriptions = new Set<Unsubscribe>();

  function guardResult(result: unknown): unknown {
    if (typeof result === 'function') return trackSubscription(result as Unsubscribe);
    if (!(result instanceof Promise)) return result;
    return result.finally(() => (isKilled ? createPendingPromise() : undefined)).then(guardHandle);
  }

  function trackSubscription(unsubscribe: Unsubscribe): Unsubscribe {
    subscriptions.add(unsubscribe);
    return () => {
      subscriptions.delete(unsubscribe);
      unsubscribe();
    };
  }

  /** Connections and opened files are capabilities too. */
  function guardHandle(value: unknown): unknown {
    const isHandle = typeof value === 'object' && value !== null && ('query' in value || 'release' in value);
    return isHandle ? guardObject(value) : value;
  }

  function guardFunction(target: AnyFunction, name: string): AnyFunction {
    return (...values) => {
      onCall();
      if (!isKilled) return guardResult(target(...values));
      return /^(add\w*Listener|startTimer)$/.test(name) ? () => undefined : createPendingPromise();
    };
  }

  function guardObject(capability: object): object {
    return new Proxy(capability, {
      get(target, name) {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        const method = member.bind(target) as AnyFunction;
        return /^get(State|\w*TimeMs)$/.test(String(name)) ? method : guardFunction(method, String(name));
      },
    });
  }

  const guardedPlatform = mapValues(platform, (member, name) => {
    if (UNGUARDED_MEMBERS.includes(name)) return member;
    return typeof member === 'function' ? guardFunction(member as AnyFunction, name) : guardObject(member);
  });

  return {
    platform: guardedPlatform as Platform,
    kill() {
      isKilled = true;
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
