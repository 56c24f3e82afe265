import { Cell, type Terminal } from "@pregao/client";
import { controlReplay, endReplay, type InputOf, type Replay, startReplay } from "@pregao/protocol";

export interface RunningReplay {
  replay: Replay;
  /** Sees the replay's prices and account, and nothing of the shared market's. */
  terminal: Terminal;
}

/** The user's replay of a past day. While it runs, its terminal is the one that every screen uses. */
export class Practice {
  readonly running = new Cell<RunningReplay | undefined>(undefined);

  constructor(
    private readonly live: Terminal,
    private readonly openTerminal: () => Terminal,
    private readonly beforeSwitch: () => void,
  ) {}

  /** Seeking is starting again, with a fresh terminal, so that nothing from later stays on screen. */
  async start(body: InputOf<typeof startReplay>["body"]): Promise<void> {
    const replay = await this.live.api.call(startReplay, { body });
    const terminal = this.openTerminal();
    terminal.start();
    this.switchTo({ replay, terminal });
  }

  async control(body: InputOf<typeof controlReplay>["body"]): Promise<void> {
    const replay = await this.live.api.call(controlReplay, { body });
    const running = this.running.get();
    if (running) this.running.set({ ...running, replay });
  }

  /** If the server cannot be told, it settles this replay when the next one starts. */
  async end(): Promise<void> {
    if (!this.running.get()) return;
    this.switchTo(undefined);
    await this.live.api.call(endReplay).catch(() => {});
  }

  private switchTo(next: RunningReplay | undefined): void {
    this.beforeSwitch();
    this.running.get()?.terminal.stop();
    this.running.set(next);
  }
}
