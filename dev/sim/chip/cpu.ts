import type { Timeline } from '../time/timeline';

/** Yielded to sleep until bytes arrive. */
export const INPUT = Symbol('input');

/** Milliseconds, input, or work of the simulator's own that takes no time on the board. */
type Wait = number | typeof INPUT | Promise<unknown>;

/** Code that runs on the chip. It is a generator so that a reset can drop it at any wait. */
export type Program<Result = void> = Generator<Wait, Result, void>;

export function* hang(): Program<never> {
  for (;;) yield INPUT;
}

export function* resultOf<Result>(work: Promise<Result>): Program<Result> {
  let result!: Result;
  yield work.then((value) => (result = value));
  return result;
}

export class Cpu {
  private program: Program | null = null;
  private awaitsInput = false;
  private receiver: ((bytes: Uint8Array) => void) | null = null;

  constructor(private readonly timeline: Timeline) {}

  start(program: Program): void {
    this.stop();
    this.program = program;
    this.resume(program);
  }

  stop(): void {
    this.program = null;
    this.receiver = null;
    this.awaitsInput = false;
  }

  /** Sets the running program's receive interrupt. */
  onReceive(receiver: (bytes: Uint8Array) => void): void {
    this.receiver = receiver;
  }

  receive(bytes: Uint8Array): void {
    this.receiver?.(bytes);
    if (this.program && this.awaitsInput) this.resume(this.program);
  }

  private resume(program: Program): void {
    if (program !== this.program) return;
    this.awaitsInput = false;
    let step = program.next();
    while (step.value === 0) step = program.next();
    if (step.done || program !== this.program) return;

    const wait = step.value;
    const now = this.timeline.now;
    const goOn = (): void => this.resume(program);
    if (wait === INPUT) this.awaitsInput = true;
    else if (typeof wait === 'number') this.timeline.at(now + wait, goOn);
    else void wait.then(() => this.timeline.at(now, goOn));
  }
}
