import { defineTexts } from "../i18n";

export const texts = defineTexts({
  pt: {
    settingsNotSaved: "O ajuste não foi salvo",
    noAnswer: "Sem resposta do servidor. Confira sua conexão.",
    serverFailed: "O servidor está com problemas. Tente de novo em instantes.",
    tooFast: "Pedidos demais em pouco tempo. Aguarde um instante.",
    refusal: {
      licence_required: "É preciso ter uma licença ativa.",
      not_found: "Isto não existe mais no servidor.",
      no_replay: "O replay terminou. Abra-o de novo.",
      last_watchlist: "A última lista não pode ser excluída.",
      too_many_watchlists: "Você atingiu o limite de listas.",
      too_many_alerts: "Você atingiu o limite de alertas.",
      too_many_templates: "Você atingiu o limite de modelos.",
    },
    retry: "Repetir",
  },
  en: {
    settingsNotSaved: "The setting was not saved",
    noAnswer: "No answer from the server. Check your connection.",
    serverFailed: "The server is having trouble. Try again in a moment.",
    tooFast: "Too many requests at once. Wait a moment.",
    refusal: {
      licence_required: "This needs an active licence.",
      not_found: "This is no longer on the server.",
      no_replay: "The replay has ended. Open it again.",
      last_watchlist: "The last watchlist cannot be deleted.",
      too_many_watchlists: "You have reached the limit of watchlists.",
      too_many_alerts: "You have reached the limit of alerts.",
      too_many_templates: "You have reached the limit of templates.",
    },
    retry: "Retry",
  },
});
