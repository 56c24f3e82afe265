import { ApiError, NoAnswerError, Terminal } from "@pregao/client";
import { SIDES, sideSign } from "@pregao/core";
import { SYMBOL, TICK } from "./exchange";
import { UnreliableSocket } from "./network";

const LONGEST_BACKGROUND_MS = 4000;

/** The real client, in the hands of a restless user. */
export class Phone {
  terminal: Terminal;
  /** Each order that was sent from here, and what the user was told of it. */
  readonly outcomes = [];
  private socket: UnreliableSocket;
  /** In the background, what arrives waits here. */
  private unheard: (() => unknown)[] | undefined;
  private idCount = 0;
  private lastId = "";

  constructor(
    private readonly world,
    readonly name: string,
    readonly userId: string,
  ) {
    this.launch();
  }

  whenAwake(hear: () => unknown) {
    if (this.unheard) this.unheard.push(hear);
    else hear();
  }

  /** Does one thing to an account, or has one thing happen to the phone. */
  act() {
    if (this.unheard) return this.toForeground();
    const { chance, counts, errors } = this.world;
    const { desk, accounts, connection } = this.terminal;
    const mode = chance.pick(["real", "real", "sim"]);
    const order = chance.pick(accounts.of(mode).view.get().working);
    if (connection.state.get().status === "disconnected" && chance.random() < 0.5) return connection.wake();

    const trading = chance.weighted([
      [8, () => this.place(mode, "market")],
      [12, () => this.place(mode, "limit")],
      [5, () => order && desk.cancel(order)],
      [5, () => order && desk.modify(order, { qty: 1 + chance.below(8) })],
      [2, () => desk.exit(chance.pick(["flatten", "reverse"]), mode, SYMBOL)],
      [1, () => desk.cancelAll(mode, SYMBOL)],
    ]);
    if (chance.fault(0.1)) {
      const [count, fault] = chance.weighted([
        [3, ["disconnects", () => this.socket.break()]],
        [1, ["disconnects", () => Object.assign(this.socket, { isSilent: true })]],
        [3, ["backgroundings", () => this.toBackground()]],
        [1, ["relaunches", () => this.launch()]],
      ]);
      counts[count]++;
      // The fault strikes while the command is on its way.
      setTimeout(fault, chance.below(60));
    }
    // Refusals and time-outs are shown to the user. The invariants say whether they were harmless.
    trading()?.catch(
      (error) => error instanceof ApiError || error instanceof NoAnswerError || errors.push(error),
    );
  }

  private async place(mode, type) {
    const { chance, exchange } = this.world;
    const side = chance.pick(SIDES);
    const price = type === "limit" ? exchange.last - sideSign(side) * TICK * chance.below(6) : undefined;
    const bracket = chance.random() < 0.15 ? { targetTicks: 6, stopTicks: 6 } : undefined;
    const qty = 1 + chance.below(5);
    const ticket = { mode, symbol: SYMBOL, side, type, qty, price, bracket, validity: "day" };
    const { terminal } = this;
    this.lastId = "";
    const placing = terminal.desk.place(ticket);
    const clientId = this.lastId;
    const { status } = await placing;
    if (terminal === this.terminal) this.outcomes.push({ mode, clientId, status });
  }

  private launch() {
    const previous = this.terminal;
    this.terminal = new Terminal({
      baseUrl: `http://${this.name}`,
      token: this.userId,
      openSocket: () => {
        this.socket = new UnreliableSocket(this.world, this);
        return this.socket;
      },
      requestFrame: (paint) => setTimeout(paint, 16),
      randomId: () => {
        this.lastId = `${this.name}-${++this.idCount}`;
        return this.lastId;
      },
    });
    previous?.stop();
    this.terminal.start();
    this.terminal.market.quote(SYMBOL).subscribe(() => {});
  }

  private toBackground() {
    this.unheard ??= [];
    setTimeout(() => this.toForeground(), this.world.chance.below(LONGEST_BACKGROUND_MS));
    // The system may take the socket away without a word.
    if (this.world.chance.fault(0.3)) this.socket.isSilent = true;
  }

  private toForeground() {
    const unheard = this.unheard ?? [];
    this.unheard = undefined;
    for (const hear of unheard) hear();
    this.terminal.connection.wake();
  }
}
