import { defineTexts } from "../i18n";

export const texts = defineTexts({
  pt: {
    settingsNotSaved: "O ajuste não foi salvo",
    noAnswer: "Sem resposta do servidor. Confira sua conexão.",
    licenceRequired: "É preciso ter uma licença ativa.",
    retry: "Repetir",
  },
  en: {
    settingsNotSaved: "The setting was not saved",
    noAnswer: "No answer from the server. Check your connection.",
    licenceRequired: "This needs an active licence.",
    retry: "Retry",
  },
});
