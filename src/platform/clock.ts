export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the epoch. The user can set this clock to any value. */
  getTimeMs(): number;
  /** Milliseconds since an arbitrary origin within this process. Never decreases. */
  getMonotonicTimeMs(): number;
  /** Calls `callback` once after `delayMs`, unless the returned function is called first. */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
  /** Resolves after pending input and rendering have run. Long computations call it between steps. */
  yieldToEventLoop(): Promise<void>;
}
