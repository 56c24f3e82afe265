import { defineTexts } from "../../i18n";

export const texts = defineTexts({
  pt: {
    side: "Lado",
    orderQty: "Quantidade da ordem",
    review: { buy: "Revisar compra", sell: "Revisar venda" },
  },
  en: {
    side: "Side",
    orderQty: "Order quantity",
    review: { buy: "Review buy", sell: "Review sell" },
  },
});
