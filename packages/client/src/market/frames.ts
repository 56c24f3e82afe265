/** Runs `paint` once, soon: after the messages that have arrived, and in time for the next frame. */
export type RequestFrame = (paint: () => void) => void;

/** Gathers what has changed and announces it once a frame, however often it changed. */
export class FrameQueue {
  private dirty = new Set<() => void>();

  constructor(private readonly requestFrame: RequestFrame) {}

  add(announce: () => void): void {
    if (this.dirty.size === 0) this.requestFrame(() => this.flush());
    this.dirty.add(announce);
  }

  private flush(): void {
    const { dirty } = this;
    this.dirty = new Set();
    for (const announce of dirty) announce();
  }
}
