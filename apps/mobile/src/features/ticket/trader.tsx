import type { Outcome, Ticket } from "@pregao/client";
import {
  type BracketTerms,
  checkOrderRules,
  describeInstrument,
  isMatching,
  type Mode,
  type Order,
  type OrderTerms,
  positionSymbolOf,
  type Quote,
  sideSign,
} from "@pregao/core";
import { type OrderChange, protectPosition } from "@pregao/protocol";
import { useMemo } from "react";
import { currentFormat } from "../../i18n";
import { haptics } from "../../platform";
import { useSession } from "../../session";
import { confirm, toast } from "../../ui";
import { describeBracket, termsOf } from "../protection/bracket";
import { OrderSummary } from "./order-summary";
import { describeHolding, describeOrder, describeProblem, describeRefusal, t } from "./words";

function complain(title: string, body: string): false {
  haptics.error();
  toast({ tone: "error", title, body });
  return false;
}

const oppositePrice = ({ side }: OrderTerms, quote: Quote | undefined) =>
  side === "buy" ? quote?.ask : quote?.bid;

/** Says so when a limit order would trade at once instead of resting. */
function executionWarnings(terms: OrderTerms, quote: Quote | undefined): string[] {
  const opposite = oppositePrice(terms, quote);
  if (terms.type !== "limit" || !terms.price || !opposite || !quote || !isMatching(quote.phase)) return [];
  const price = currentFormat().price(opposite, describeInstrument(terms.symbol));
  return (terms.price - opposite) * sideSign(terms.side) >= 0 ? [t("executesNow", { price })] : [];
}

/** The one way to trade from any screen: it checks, asks where it should, sends, and says what went wrong. */
class Trader {
  constructor(private readonly session: ReturnType<typeof useSession>) {}

  /**
   * The ticket's mode is the one shown when the finger came down. `ask` overrides one-tap trading: `never`
   * is for a sheet that is itself the confirmation. Answers whether the server took the order.
   */
  async place(asked: Ticket, ask: "always" | "never" | "bySetting" = "bySetting"): Promise<boolean> {
    // The position may be gone by the time this fills, so the server decides how much of it needs exits.
    const ticket = asked.isCross ? asked : { ...asked, bracket: this.bracketFor(asked.symbol, asked.qty) };
    const quote = this.quote(ticket.symbol);
    if (!this.obeysRules(ticket, quote?.last ?? null, t("notSent"))) return false;

    const warnings = executionWarnings(ticket, quote);
    if (quote?.phase === "closed")
      warnings.push(t(ticket.validity === "day" ? "sessionClosed" : "willBeHeld"));
    const mustAsk =
      ask === "always" || (ask === "bySetting" && (warnings.length > 0 || !this.isOneTap(ticket.mode)));
    const shown = this.onlyReduces(ticket) ? asked : ticket;
    const question = {
      title: describeOrder(ticket),
      body: <OrderSummary ticket={shown} marketPrice={oppositePrice(ticket, quote)} warnings={warnings} />,
      confirmLabel: t(`act.${ticket.side}`),
      tone: ticket.side,
    };
    const approve = async () => (!mustAsk || (await confirm(question))) && this.maySend(ticket.mode);
    return this.report(ticket, await this.session.terminal.desk.place(ticket, approve));
  }

  /** Answers false when the order keeps its old terms. A change that would trade at once always asks. */
  async modify(
    order: Order,
    change: OrderChange,
    ask: "never" | "bySetting" = "bySetting",
  ): Promise<boolean> {
    const amended = { ...order, ...change };
    const quote = this.quote(order.symbol);
    const refused = t("notice.modify_refused");
    // A triggered stop works as a plain limit, whatever its trigger was.
    const terms = order.isTriggered
      ? ({ ...amended, type: "limit", stopPrice: undefined } as const)
      : amended;
    if (order.type !== "market" && !this.obeysRules(terms, null, refused)) return false;

    const [warning] = change.price === undefined ? [] : executionWarnings(terms, quote);
    const question = {
      title: describeOrder(amended),
      body: warning ?? t("modify.was", { order: describeOrder(order) }),
      confirmLabel: t("modify.confirm"),
    };
    const mustAsk = warning || (ask === "bySetting" && !this.isOneTap(order.mode));
    if ((mustAsk && !(await confirm(question))) || !this.maySend(order.mode)) return false;
    return this.attempt(refused, order.symbol, this.session.terminal.desk.modify(order, change));
  }

  /** Cancels orders of one symbol, asking first only if that takes the last stop from its position. */
  async cancel(...orders: [Order, ...Order[]]): Promise<void> {
    const [{ mode, symbol }] = orders;
    const question = {
      title: describeOrder(orders[0]),
      body: t("cancelAll.unprotected"),
      confirmLabel: t("cancelStop"),
    };
    if (this.takesLastStop(mode, symbol, orders) && !(await confirm(question))) return;
    haptics.tick();
    const { desk } = this.session.terminal;
    await this.attempt(
      t("notice.cancel_refused"),
      symbol,
      Promise.all(orders.map((order) => desk.cancel(order))),
    );
  }

  async cancelAll(mode: Mode, symbol: string): Promise<void> {
    const { orders } = this.holding(mode, symbol);
    const question = {
      title: t("cancelAll.title", { symbol }),
      body: `${t("cancelAll.body", { count: orders.length })} ${t("cancelAll.unprotected")}`,
      confirmLabel: t("cancelAll.confirm"),
    };
    if (this.takesLastStop(mode, symbol, orders) && !(await confirm(question))) return;
    // Sent even when none is known here, as one may be on its way.
    if (
      await this.attempt(
        t("notice.cancel_refused"),
        symbol,
        this.session.terminal.desk.cancelAll(mode, symbol),
      )
    ) {
      toast({ title: t(orders.length > 0 ? "cancelAll.done" : "cancelAll.none", { symbol }) });
    }
  }

  async exit(
    kind: "flatten" | "reverse",
    mode: Mode,
    symbol: string,
    ask = !this.isOneTap(mode),
  ): Promise<void> {
    const { heldQty } = this.holding(mode, symbol);
    // A reversal is an entry too, and the bar shows the same risk above its button.
    const bracket = kind === "reverse" ? this.bracketFor(symbol, Math.abs(heldQty)) : undefined;
    const question = {
      title: t(`${kind}.title`, { symbol }),
      body: [
        `${t(`mode.${mode}`)} · ${describeHolding(heldQty)}`,
        t(`${kind}.body`),
        ...(bracket ? [describeBracket(bracket, describeInstrument(symbol), Math.abs(heldQty))] : []),
      ].join("\n"),
      confirmLabel: t(`${kind}.confirm`),
    };
    if (heldQty === 0) toast({ title: t("noPosition", { symbol }) });
    if (heldQty === 0 && kind === "reverse") return;
    if ((ask && heldQty !== 0 && !(await confirm(question))) || !this.maySend(mode)) return;
    await this.attempt(
      t("notice.exit_refused"),
      symbol,
      this.session.terminal.desk.exit(kind, mode, symbol, bracket),
    );
  }

  async protect(mode: Mode, symbol: string, bracket: BracketTerms): Promise<boolean> {
    const call = this.session.terminal.api.call(protectPosition, {
      params: { symbol },
      body: { mode, bracket },
    });
    const isDone = await this.attempt(t("notice.protect_refused"), symbol, call);
    if (isDone) toast({ title: t("notice.protected") });
    return isDone;
  }

  private onlyReduces({ mode, symbol, side, qty }: Ticket): boolean {
    return -this.holding(mode, symbol).heldQty * sideSign(side) >= qty;
  }

  private bracketFor(symbol: string, qty: number): BracketTerms | undefined {
    const instrument = describeInstrument(symbol);
    return termsOf(this.session.settings.get().activeBrackets[instrument.class], instrument, qty);
  }

  private quote(symbol: string): Quote | undefined {
    const quote = this.session.terminal.market.quote(symbol);
    return quote.isFresh.get() ? quote.get() : undefined;
  }

  private holding(mode: Mode, symbol: string) {
    const held = positionSymbolOf(symbol);
    const { working, positions } = this.session.terminal.accounts.of(mode).view.get();
    return {
      orders: working.filter((order) => positionSymbolOf(order.symbol) === held),
      heldQty: positions.find((position) => position.symbol === held)?.qty ?? 0,
    };
  }

  private takesLastStop(mode: Mode, symbol: string, leaving: readonly Order[]): boolean {
    const { orders, heldQty } = this.holding(mode, symbol);
    const stops = orders.filter(({ type, side }) => type === "stop_limit" && sideSign(side) * heldQty < 0);
    return stops.length > 0 && stops.every((stop) => leaving.some(({ id }) => id === stop.id));
  }

  private isOneTap(mode: Mode): boolean {
    return this.session.settings.get().oneTap[mode];
  }

  private obeysRules(terms: OrderTerms, last: number | null, title: string): boolean {
    const [breach] = checkOrderRules(terms, describeInstrument(terms.symbol), last);
    return !breach || complain(title, describeProblem(breach.code, terms.symbol));
  }

  private maySend(mode: Mode): boolean {
    if (mode !== this.session.mode.get()) return complain(t("notSent"), t("modeChanged"));
    if (this.session.terminal.connection.state.get().status !== "live")
      return complain(t("notSent"), t("offline"));
    haptics.tick();
    return true;
  }

  private attempt(failureTitle: string, symbol: string, command: Promise<unknown>): Promise<boolean> {
    return command.then(
      () => true,
      (error) => complain(failureTitle, describeRefusal(error, symbol)),
    );
  }

  /** Fills and rejections are announced from the account, so that they are told once wherever they came from. */
  private report(ticket: Ticket, outcome: Outcome): boolean {
    if (outcome.status === "refused")
      return complain(t("notSent"), describeRefusal(outcome.error, ticket.symbol));
    if (outcome.status === "lost") return complain(t("lost"), describeOrder(ticket));
    if (outcome.status === "unsent") return false;
    const isResting = outcome.orders.every(({ status }) => status === "open" || status === "pending");
    if (isResting) toast({ title: t("sent"), body: describeOrder(ticket) });
    return outcome.orders.every(({ status }) => status !== "rejected");
  }
}

export function useTrader(): Trader {
  const session = useSession();
  return useMemo(() => new Trader(session), [session]);
}
