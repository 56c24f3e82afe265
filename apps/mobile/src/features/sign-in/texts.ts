import { defineTexts } from "../../i18n";

export const texts = defineTexts({
  pt: {
    tagline: "Day trade na B3, na palma da mão.",
    cpf: "CPF",
    password: "Senha de cotações",
    showPassword: "Mostrar senha",
    hidePassword: "Ocultar senha",
    submit: "Entrar",
    otherLanguage: "English",
    invalidCpf: "CPF inválido. Confira os números.",
    missingPassword: "Digite sua senha.",
    refused: "CPF ou senha incorretos.",
    tooManyAttempts: "Muitas tentativas. Aguarde alguns minutos.",
    unreachable: "Serviço de login indisponível, tente novamente.",
    sessionEnded: "Sua sessão terminou. Entre novamente.",
  },
  en: {
    tagline: "Day trading on B3, in one hand.",
    cpf: "CPF",
    password: "Quotes password",
    showPassword: "Show password",
    hidePassword: "Hide password",
    submit: "Sign in",
    otherLanguage: "Português",
    invalidCpf: "Invalid CPF. Check the digits.",
    missingPassword: "Enter your password.",
    refused: "Wrong CPF or password.",
    tooManyAttempts: "Too many attempts. Wait a few minutes.",
    unreachable: "Sign-in service unreachable, retry.",
    sessionEnded: "Your session has ended. Sign in again.",
  },
});
