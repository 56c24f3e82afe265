import { defineTexts } from "../i18n";

export const texts = defineTexts({
  pt: {
    back: "Voltar",
    close: "Fechar",
    retry: "Tentar de novo",
    loading: "Carregando",
    failed: "Não foi possível carregar.",
    decrease: "Diminuir {{label}}",
    increase: "Aumentar {{label}}",
  },
  en: {
    back: "Back",
    close: "Close",
    retry: "Try again",
    loading: "Loading",
    failed: "Could not load.",
    decrease: "Decrease {{label}}",
    increase: "Increase {{label}}",
  },
});
