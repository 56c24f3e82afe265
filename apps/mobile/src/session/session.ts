import { ApiError, Cell, Terminal, type TerminalOptions } from "@pregao/client";
import type { Mode } from "@pregao/core";
import { getMe, type Settings, type SettingsChange, type User, updateMe } from "@pregao/protocol";
import { focusManager, QueryClient } from "@tanstack/react-query";
import pLimit from "p-limit";
import { setLanguage } from "../i18n";
import { onForegroundChange, onNetworkChange, randomId, serverUrl } from "../platform";
import { dismissConfirm, setAppearance } from "../ui";
import { Practice } from "./practice";
import { type Profile, savedSession } from "./saved-session";
import { SyncedSettings } from "./synced-settings";

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Offline, a call fails and says so. Nothing waits in a queue to be sent at some later moment.
      queries: {
        networkMode: "always",
        retry: (failures, error) => failures < 1 && !(error instanceof ApiError),
      },
      mutations: { networkMode: "always" },
    },
  });

/** Everything that belongs to one sign-in, and goes with it. */
export class Session {
  /** The terminal of the market that everyone shares. */
  readonly live: Terminal;
  readonly practice: Practice;
  readonly queries = createQueryClient();
  readonly user: Cell<User>;
  readonly mode: Cell<Mode>;
  readonly settings: Cell<Settings>;
  /** The sizes set on the trading bar, so that an instrument reopens with its own. */
  readonly chosenQuantities = new Cell<Record<string, number>>({});

  private readonly syncedSettings: SyncedSettings;
  private readonly saveModeInTurn = pLimit(1);
  private confirmedAtMs: number;
  private stops: (() => void)[] = [];

  constructor(token: string, profile: Profile, onUnauthorized: () => void) {
    const options: TerminalOptions = {
      baseUrl: serverUrl,
      token,
      onUnauthorized,
      randomId,
      openSocket: (url) => new WebSocket(url),
      // In a task of its own. Inside an animation frame, rendering and layout would be one long wait for a tap.
      requestFrame: (paint) => setTimeout(paint),
    };
    this.live = new Terminal(options);
    this.practice = new Practice(
      this.live,
      () => new Terminal({ ...options, isReplay: true }),
      () => {
        // Nothing asked or fetched about one market may be answered or shown in the other.
        dismissConfirm();
        this.queries.removeQueries();
      },
    );
    this.user = new Cell(profile.user);
    this.mode = new Cell(profile.user.mode);
    this.syncedSettings = new SyncedSettings(this.live.api, profile.settings, () => this.publish());
    this.settings = this.syncedSettings.shown;
    this.confirmedAtMs = profile.confirmedAtMs;
  }

  /** The one that screens show and trade through: a replay's while one runs. */
  get terminal(): Terminal {
    return this.practice.running.get()?.terminal ?? this.live;
  }

  start(): void {
    const { connection } = this.live;
    this.stops = [
      this.followConnection(),
      onNetworkChange((connected) => connected && connection.wake()),
      onForegroundChange((foreground) => {
        focusManager.setFocused(foreground);
        for (const terminal of new Set([this.live, this.terminal])) terminal.setForeground(foreground);
      }),
    ];
    this.publish();
    this.live.start();
  }

  stop(): void {
    for (const stop of this.stops.splice(0)) stop();
    void this.practice.end();
    this.live.stop();
    this.queries.clear();
  }

  /** Takes the server's newer word on the user, as after a purchase. */
  setUser(user: User): void {
    this.confirmedAtMs = Date.now();
    this.user.set(user);
    this.publish();
  }

  readonly refreshUser = async (): Promise<User> => {
    const user = await this.live.api.call(getMe);
    this.setUser(user);
    return user;
  };

  readonly setMode = (mode: Mode): void => {
    // A question asked in one mode must not be answered in the other.
    dismissConfirm();
    if (mode === "real") void this.practice.end();
    this.mode.set(mode);
    this.publish();
    // The server's copy only says where the next sign-in opens, so a failure is not worth a warning.
    this.saveModeInTurn(() => this.live.api.call(updateMe, { body: { mode } })).catch(() => {});
  };

  readonly changeSettings = (change: SettingsChange): Promise<boolean> => this.syncedSettings.change(change);

  private followConnection(): () => void {
    const { state } = this.live.connection;
    let previous = state.get();
    return state.subscribe(() => {
      const { status, isLicensed } = state.get();
      const cameBack = status === "live" && previous.status !== "live";
      const licenceChanged = isLicensed !== undefined && isLicensed !== previous.isLicensed;
      previous = state.get();
      if (isLicensed === false) void this.practice.end();
      if (licenceChanged) this.setUser({ ...this.user.get(), isLicensed });
      if (cameBack || licenceChanged) void this.catchUp();
    });
  }

  /** Fetches what may have changed while the stream was down. If it fails, the next connection tries again. */
  private catchUp(): Promise<unknown> {
    return Promise.allSettled([
      this.refreshUser(),
      this.queries.refetchQueries({ type: "active", predicate: (query) => query.state.status === "error" }),
      this.syncedSettings.refresh(),
    ]);
  }

  private publish(): void {
    // An answer that arrives after sign-out must not write the profile back.
    if (this.stops.length === 0) return;
    const settings = this.settings.get();
    setLanguage(settings.language);
    setAppearance({ scheme: settings.theme, colourBlind: settings.colourBlind });
    const user = { ...this.user.get(), mode: this.mode.get() };
    void savedSession.writeProfile({
      user,
      settings: this.syncedSettings.saved,
      confirmedAtMs: this.confirmedAtMs,
    });
  }
}
