import type { OrderType, Side, Validity } from "@pregao/core";

export interface OrderForm {
  side: Side;
  type: OrderType;
  validity: Validity;
  priceText: string;
  stopText: string;
  /** A stop's limit follows its trigger until the user types one. */
  stopLimitText?: string;
  /** An empty price is an error only once the user has tried to send without it. */
  wasTried: boolean;
}

export const BLANK_FORM: OrderForm = {
  side: "buy",
  type: "limit",
  validity: "day",
  priceText: "",
  stopText: "",
  wasTried: false,
};
