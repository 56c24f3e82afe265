import { defineTexts } from "../../i18n";

export const texts = defineTexts({
  pt: {
    title: "Ordens",
    tab: { open: "Abertas", filled: "Executadas", cancelled: "Canceladas", rejected: "Rejeitadas" },
    empty: {
      open: "Nenhuma ordem aberta.",
      filled: "Nenhuma ordem executada hoje.",
      cancelled: "Nenhuma ordem cancelada hoje.",
      rejected: "Nenhuma ordem rejeitada hoje.",
    },
    status: {
      pending: "Pendente",
      open: "Aberta",
      partially_filled: "Parcial",
      filled: "Executada",
      cancelled: "Cancelada",
      rejected: "Rejeitada",
      held: "Aguardando a abertura",
      triggered: "Disparada",
      sending: "Enviando",
      unconfirmed: "Sem confirmação",
    },
    filledAt: "{{qty}} a {{price}}",
    modify: "Alterar: {{order}}",
    cancel: "Cancelar: {{order}}",
  },
  en: {
    title: "Orders",
    tab: { open: "Open", filled: "Filled", cancelled: "Cancelled", rejected: "Rejected" },
    empty: {
      open: "No open orders.",
      filled: "No orders filled today.",
      cancelled: "No orders cancelled today.",
      rejected: "No orders rejected today.",
    },
    status: {
      pending: "Pending",
      open: "Open",
      partially_filled: "Partly filled",
      filled: "Filled",
      cancelled: "Cancelled",
      rejected: "Rejected",
      held: "Held until the open",
      triggered: "Triggered",
      sending: "Sending",
      unconfirmed: "Unconfirmed",
    },
    filledAt: "{{qty}} at {{price}}",
    modify: "Modify: {{order}}",
    cancel: "Cancel: {{order}}",
  },
});
