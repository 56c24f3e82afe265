import type { Account, OrderRecord } from "./account";
import { advanceBrackets, protect } from "./brackets";
import { cancelAll, cancelOne, cross, place } from "./commands";
import { Draft } from "./draft";
import { advanceExits, startExit } from "./exits";
import type { AccountInput, ReportInput, StepContext } from "./inputs";
import { enforceLimits, recheckOutlivedExits, setLimits } from "./limits";
import { simulatedFill } from "./matching";
import { modify } from "./modify";
import type { Step } from "./outcome";
import { applyReport, noteBrokerNames } from "./reports";
import { followSession, rollDay, settleExpired } from "./trading-day";

function reset(draft: Draft): void {
  for (const order of draft.workingOrders()) draft.finish(order, "cancelled");
  draft.account = { ...draft.account, positions: {}, carried: {}, exits: {}, brackets: {} };
  draft.isRenewed = true;
}

function takeReports(draft: Draft, { orderId, reports, atBroker, decidedAtAmendment }: ReportInput): void {
  if (atBroker) noteBrokerNames(draft, orderId, atBroker);
  for (const report of reports) {
    const order = draft.account.working.get(orderId);
    if (decidedAtAmendment === undefined) applyReport(draft, orderId, report);
    // The simulator decided on the order as it then was, and other fills may have come since.
    else if (order?.amendmentCount === decidedAtAmendment) {
      applyReport(
        draft,
        orderId,
        report.type === "filled" ? simulatedFill(order, report.price, report.qty) : report,
      );
    }
  }
}

function take(draft: Draft, input: Exclude<AccountInput, { type: "exit" }>): OrderRecord[] {
  switch (input.type) {
    case "place":
      return place(draft, input);
    case "cross":
      return cross(draft, input);
    case "modify":
      return modify(draft, input);
    case "cancel":
      return cancelOne(draft, input.orderId);
    case "cancelAll":
      return cancelAll(draft, input.symbol);
    case "protect":
      protect(draft, input);
      return [];
    case "configure":
      if (input.limits) setLimits(draft, input.limits);
      draft.account = {
        ...draft.account,
        hasRealisticFills: input.hasRealisticFills ?? draft.account.hasRealisticFills,
      };
      draft.isRenewed = true;
      return [];
    case "report":
      takeReports(draft, input);
      return [];
    case "clock":
      followSession(draft);
      return [];
    case "settle":
      settleExpired(draft, input);
      return [];
    case "reset":
      reset(draft);
      return [];
  }
}

function advance(draft: Draft): void {
  enforceLimits(draft);
  recheckOutlivedExits(draft);
  advanceBrackets(draft);
  const { exits } = draft.account;
  advanceExits(draft);
  if (draft.account.exits !== exits) advanceBrackets(draft);
}

/** Carries on until all that is left waits for the market or for a venue outside. */
function settle(draft: Draft): void {
  const { answer, market } = draft.context;
  advance(draft);
  while (answer && draft.requests.length > 0) {
    for (const request of draft.requests.splice(0)) {
      for (const report of answer(request, market)) applyReport(draft, request.order.id, report);
    }
    advance(draft);
  }
}

/**
 * Takes one input. It does no I/O and changes none of its arguments, so a caller that cannot store the result
 * simply drops it. A command that is not to be stored at all throws a `Refusal`.
 */
export function stepAccount(account: Account, input: AccountInput, context: StepContext): Step {
  const draft = new Draft(account, context);
  const { brokerAccount = account.brokerAccount } = context;
  if (brokerAccount !== account.brokerAccount) draft.account = { ...account, brokerAccount };
  // A clock that has gone back may not have heard from its feed yet, so only a new order makes the day follow it.
  const { day } = context.market;
  if (day > account.day || (day < account.day && input.type === "place")) rollDay(draft);

  if (input.type !== "exit") {
    const replyIds = take(draft, input).map(({ id }) => id);
    settle(draft);
    return draft.toStep(replyIds);
  }
  const clientId = startExit(draft, input);
  settle(draft);
  const step = draft.toStep([]);
  const orders = new Set([...step.orders, ...step.account.working.values()]);
  return { ...step, reply: [...orders].filter((order) => order.clientId === clientId) };
}
