import { defineTexts } from "../../i18n";

export const texts = defineTexts({
  pt: {
    title: "Posição",
    tab: { today: "Hoje", results: "Resultados" },
    empty: "Nenhuma posição hoje.",
    total: "Total do dia",
    open: "Aberto",
    realized: "Realizado",
    fees: "Taxas (est.)",
    net: "Líquido",
    average: "Médio",
    last: "Último",
    flat: "Zerada",
    flatten: "Zerar",
    flattenSymbol: "Zerar {{symbol}}",
  },
  en: {
    title: "Position",
    tab: { today: "Today", results: "Results" },
    empty: "No positions today.",
    total: "Day total",
    open: "Open P/L",
    realized: "Realised",
    fees: "Fees (est.)",
    net: "Net",
    average: "Average",
    last: "Last",
    flat: "Flat",
    flatten: "Zero",
    flattenSymbol: "Zero {{symbol}}",
  },
});
