import { defineTexts } from "../../i18n";

export const texts = defineTexts({
  pt: {
    label: "Notificações",
    channel: "Execuções e eventos",
    hint: "Execuções e eventos de alta importância",
    phoneOnly: "Execuções e eventos de alta importância, no app do celular",
    serverOff: "Este servidor não envia notificações. As execuções aparecem com o app aberto.",
    eventAt: "Às {{time}}. Alta importância.",
    denied: "Notificações bloqueadas",
    deniedHint: "Permita-as nos ajustes do aparelho.",
    openSettings: "Abrir",
    failed: "Não foi possível ativar as notificações",
  },
  en: {
    label: "Push alerts",
    channel: "Fills and events",
    hint: "Fills and high-importance events",
    phoneOnly: "Fills and high-importance events, in the phone app",
    serverOff: "This server sends no push. Fills show while the app is open.",
    eventAt: "At {{time}}. High importance.",
    denied: "Notifications are blocked",
    deniedHint: "Allow them in the phone's settings.",
    openSettings: "Open",
    failed: "Could not turn on push alerts",
  },
});
