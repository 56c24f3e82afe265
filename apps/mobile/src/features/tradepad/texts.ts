import { defineTexts } from "../../i18n";

export const texts = defineTexts({
  pt: {
    side: "Lado",
    orderQty: "Quantidade da ordem",
    review: { buy: "Revisar compra", sell: "Revisar venda" },
    use: { bid: "Cpa.", last: "Últ.", ask: "Vda." },
  },
  en: {
    side: "Side",
    orderQty: "Order quantity",
    review: { buy: "Review buy", sell: "Review sell" },
    use: { bid: "Bid", last: "Last", ask: "Ask" },
  },
});
