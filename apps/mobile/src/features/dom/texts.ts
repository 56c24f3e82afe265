import { defineTexts } from "../../i18n";

export const texts = defineTexts({
  pt: {
    bid: "Compra",
    price: "Preço",
    ask: "Venda",
    place: { buy: "Comprar a {{price}}", sell: "Vender a {{price}}" },
    cancel: "Cancelar: {{order}}",
    recentre: "Centralizar",
    book: {
      top: "Só a melhor oferta: a fonte não traz o livro",
      derived: "Ofertas estimadas pelos negócios",
      unavailable: "Livro indisponível nesta fonte",
    },
    noPrice: "Ainda não há preço",
    noPriceHint: "A escada aparece com a primeira cotação deste ativo.",
  },
  en: {
    bid: "Bid",
    price: "Price",
    ask: "Ask",
    place: { buy: "Buy at {{price}}", sell: "Sell at {{price}}" },
    cancel: "Cancel: {{order}}",
    recentre: "Recentre",
    book: {
      top: "Best prices only: the source has no depth",
      derived: "Bid and offer derived from the trades",
      unavailable: "Depth is unavailable on this feed",
    },
    noPrice: "No price yet",
    noPriceHint: "The ladder appears with this symbol's first quote.",
  },
});
