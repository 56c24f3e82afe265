import { defineTexts } from "../../i18n";

export const texts = defineTexts({
  pt: {
    label: "Bloquear a conta real",
    hint: "Pede biometria ou a senha do aparelho ao abrir o app e após 1 minuto fora dele",
    prompt: "Desbloquear a conta real",
    confirmChange: "Confirme que é você",
    noScreenLock: "Defina antes um bloqueio de tela nos ajustes do aparelho.",
    notSaved: "O bloqueio não foi alterado. Tente de novo.",
    locked: "Conta real bloqueada",
    lockedHint: "Suas ordens, stops e limites continuam ativos no servidor.",
    unlock: "Desbloquear",
    toSimulator: "Ir para o simulador",
  },
  en: {
    label: "Lock the real account",
    hint: "Asks for biometrics or this phone's passcode on opening, and after 1 minute away",
    prompt: "Unlock the real account",
    confirmChange: "Confirm that it is you",
    noScreenLock: "First set a screen lock in this phone's settings.",
    notSaved: "The lock was not changed. Try again.",
    locked: "Real account locked",
    lockedHint: "Your orders, stops and limits are still working on the server.",
    unlock: "Unlock",
    toSimulator: "Go to the simulator",
  },
});
