import { defineTexts } from "../../i18n";

export const texts = defineTexts({
  pt: {
    tab: { index: "Lista", orders: "Ordens", positions: "Posição", markets: "Mercados", settings: "Ajustes" },
    mode: { label: "Modo", real: "Real", sim: "Simulador" },
    strip: { sim: "SIMULADOR · sem dinheiro real", real: "CONTA REAL" },
    data: { demo: "DADOS DEMO", replay: "REPLAY", delayed: "COM ATRASO" },
    goReal: {
      title: "Mudar para a conta real?",
      body: "As próximas ordens vão para a B3 e movimentam dinheiro de verdade.",
      confirm: "Operar na conta real",
    },
    staleHint: "o servidor não recebe dados da bolsa",
    disconnected: "Desconectado",
    stale: "Cotações paradas",
    lastUpdate: "última atualização às {{time}}",
    crashed: "Algo deu errado nesta tela.",
    crashedHint: "Suas ordens e posições continuam no servidor.",
    reopen: "Reabrir",
    unreachable: "Não foi possível falar com o servidor.",
  },
  en: {
    tab: {
      index: "Watchlist",
      orders: "Orders",
      positions: "Position",
      markets: "Markets",
      settings: "Settings",
    },
    mode: { label: "Mode", real: "Real", sim: "Simulator" },
    strip: { sim: "SIMULATOR · no real money", real: "REAL ACCOUNT" },
    data: { demo: "DEMO DATA", replay: "REPLAY", delayed: "DELAYED" },
    goReal: {
      title: "Switch to the real account?",
      body: "Your next orders go to B3 and move real money.",
      confirm: "Trade for real",
    },
    staleHint: "the server is getting no market data",
    disconnected: "Disconnected",
    stale: "Prices have stopped",
    lastUpdate: "last update at {{time}}",
    crashed: "Something went wrong on this screen.",
    crashedHint: "Your orders and positions are still on the server.",
    reopen: "Reopen",
    unreachable: "Could not reach the server.",
  },
});
