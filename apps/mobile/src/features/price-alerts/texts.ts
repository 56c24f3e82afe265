import { defineTexts } from "../../i18n";

export const texts = defineTexts({
  pt: {
    title: "Alertas",
    price: "Preço do alerta",
    atPrice: "Avisar neste preço",
    size: "Tamanho do negócio",
    onLargeTrades: "Avisar de negócios grandes",
    condition: {
      above: "{{symbol}} subir a {{price}}",
      below: "{{symbol}} cair a {{price}}",
      largeTrade: "{{symbol}}: negócio ≥ {{qty}}",
    },
    fired: {
      above: "{{symbol}} subiu a {{price}}",
      below: "{{symbol}} caiu a {{price}}",
      largeTrade: "{{symbol}}: negócio de {{qty}} a {{price}}",
    },
    created: "Alerta criado",
    failed: "O alerta não foi salvo",
    remove: "Excluir alerta: {{alert}}",
    none: "Nenhum alerta ativo.",
  },
  en: {
    title: "Alerts",
    price: "Alert price",
    atPrice: "Alert at this price",
    size: "Trade size",
    onLargeTrades: "Alert on large trades",
    condition: {
      above: "{{symbol}} rises to {{price}}",
      below: "{{symbol}} falls to {{price}}",
      largeTrade: "{{symbol}}: a trade ≥ {{qty}}",
    },
    fired: {
      above: "{{symbol}} rose to {{price}}",
      below: "{{symbol}} fell to {{price}}",
      largeTrade: "{{symbol}}: a trade of {{qty}} at {{price}}",
    },
    created: "Alert set",
    failed: "The alert was not saved",
    remove: "Delete alert: {{alert}}",
    none: "No alerts are set.",
  },
});
