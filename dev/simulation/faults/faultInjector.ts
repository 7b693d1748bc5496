import { countBy, difference } from 'es-toolkit';

import type { SeededRandom } from '../seededRandom';
import type { DeviceProcess } from './deviceProcess';
import type { ProxiedServer, TrafficCounter } from './proxiedServer';

const STEP_NAMES = ['backUp', 'restore', 'sync', 'maintenance'] as const;

type StepName = (typeof STEP_NAMES)[number];
type FaultKind = 'killDevice' | 'killServer' | 'cutDatabase';
type Counter = TrafficCounter | 'indexQueries';
type Counts = Record<Counter, number>;

interface Fault {
  kind: FaultKind;
  counter: Counter;
  threshold: number;
}

type Step =
  | { name: 'maintenance'; elapsedDays: number }
  | {
      name: Exclude<StepName, 'maintenance'>;
      device: DeviceProcess;
      /** How many more bytes the step transfers than it did in the first round. */
      extraBytes: number;
      afterAttempt?: () => Promise<void>;
    };

/** A server restart costs the most, so it is the rarest. */
const FAULT_KINDS: FaultKind[] = [
  ...Array<FaultKind>(3).fill('killDevice'),
  ...Array<FaultKind>(3).fill('cutDatabase'),
  'killServer',
];
const MAX_FAULTS_PER_STEP = 3;
/** An attempt can still meet a dead pooled connection, or an item that two kills have marked as failed. */
const MAX_RECOVERY_ATTEMPT_COUNT = 3;

/** Runs steps to completion, and interrupts them until `faultCount` faults have landed. */
export class FaultInjector {
  readonly faults: (Fault & { stepName: StepName })[] = [];
  /** What each step counted on its first run, which has no fault. Thresholds are drawn below that. */
  private readonly baselines = new Map<StepName, Counts>();

  constructor(
    private readonly server: ProxiedServer,
    private readonly random: SeededRandom,
    private readonly faultCount: number,
  ) {}

  async runStep(initialStep: Step): Promise<void> {
    let step = initialStep;
    let remainingFaultCount = 1 + this.random.getInteger(MAX_FAULTS_PER_STEP);
    for (let failureCount = 0; ; remainingFaultCount -= 1) {
      const fault = remainingFaultCount > 0 ? this.planFault(step) : null;
      const { errorText, counts, hasFaultLanded } = await this.runAttempt(step, fault);
      if (fault && hasFaultLanded) {
        this.faults.push({ ...fault, stepName: step.name });
        console.error(
          `Fault ${this.faults.length}: ${fault.kind} in ${step.name} at ${fault.counter}=${fault.threshold}`,
        );
      }
      if (step.name === 'maintenance') step = { ...step, elapsedDays: 0 };
      else await step.afterAttempt?.();
      if (errorText === undefined) {
        if (!this.baselines.has(step.name)) this.baselines.set(step.name, counts);
        return;
      }
      if (hasFaultLanded) continue;
      console.error(`${step.name} failed without a new fault: ${errorText}`);
      failureCount += 1;
      if (failureCount === MAX_RECOVERY_ATTEMPT_COUNT) throw new Error(`${step.name} does not recover`);
    }
  }

  summarize(): object {
    return {
      faultCount: this.faults.length,
      faultsByKind: countBy(this.faults, (fault) => fault.kind),
      faultsByStep: countBy(this.faults, (fault) => fault.stepName),
    };
  }

  /** Reserves one fault for each other step that has had none, so that a short run covers every step. */
  private hasFaultLeft(stepName: StepName): boolean {
    const uncoveredNames = difference(
      STEP_NAMES,
      this.faults.map((fault) => fault.stepName),
    );
    const reservedCount = uncoveredNames.includes(stepName) ? 0 : uncoveredNames.length;
    return this.faults.length + reservedCount < this.faultCount;
  }

  private planFault(step: Step): Fault | null {
    const baseline = this.baselines.get(step.name);
    if (!baseline || !this.hasFaultLeft(step.name)) return null;
    const hasDevice = step.name !== 'maintenance';
    const kind = this.random.pick(FAULT_KINDS.filter((kind) => hasDevice || kind !== 'killDevice'))!;
    const counters: Counter[] = [kind === 'killDevice' ? 'indexQueries' : 'databaseMessages'];
    if (hasDevice && (kind !== 'cutDatabase' || step.extraBytes > 0)) counters.push('httpBytes');
    const counter = this.random.pick(counters)!;
    const limit = baseline[counter] + (hasDevice && counter === 'httpBytes' ? step.extraBytes : 0);
    return { kind, counter, threshold: 1 + this.random.getInteger(limit) };
  }

  private async runAttempt(
    step: Step,
    fault: Fault | null,
  ): Promise<{ errorText?: string; counts: Counts; hasFaultLanded: boolean }> {
    const counts: Counts = { databaseMessages: 0, httpBytes: 0, indexQueries: 0 };
    const recoveries: Promise<void>[] = [];
    const unsubscribe = this.server.trafficListeners.add((counter, amount) => {
      counts[counter] += amount;
      if (recoveries.length > 0 || fault?.counter !== counter || counts[counter] < fault.threshold) return;
      recoveries.push(this.applyFault(fault.kind, step));
    });
    const fatalQueryNumber = fault?.counter === 'indexQueries' ? fault.threshold : null;
    const response = await (
      step.name === 'maintenance'
        ? this.server.runMaintenance(step.elapsedDays).then(
            () => ({ errorText: undefined, queryCount: 0 }),
            (error: unknown) => ({ errorText: String(error), queryCount: 0 }),
          )
        : step.device.send({ name: step.name, args: [], fatalQueryNumber })
    ).finally(unsubscribe);
    await Promise.all(recoveries);
    return {
      errorText: response ? response.errorText : 'killed',
      counts: { ...counts, indexQueries: response?.queryCount ?? 0 },
      hasFaultLanded: response === null || recoveries.length > 0,
    };
  }

  private async applyFault(kind: FaultKind, step: Step): Promise<void> {
    if (kind === 'cutDatabase') this.server.cutDatabaseConnections();
    else if (kind === 'killServer') await this.server.restart();
    else if (step.name !== 'maintenance') await step.device.kill();
  }
}
