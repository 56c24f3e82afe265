// A valid call of every endpoint, grouped by who may make it, about one user's things. A new endpoint fails
// the access tests until it has a line here.

export const REPLAY_DAY = { symbol: "PETR4", date: "2026-11-17" };
export const CHART = { timeframe: "1m", chartType: "candle", showVolumeProfile: false, indicators: [] };

const mode = "sim";
const symbol = "PETR4";
const date = "2027-01-06";
const stretch = { symbol, from: 1_799_000_000, to: 1_799_000_060 };

/** Each of these checks a password or a signature of its own, or tells nothing. */
export const PUBLIC_CALLS = ["getHealth", "signIn", "notifyFromApple", "notifyFromGoogle"];

/** Someone whose licence has ended can still buy one, manage their data and get out of the market. */
export const callsOfAnyUser = ({ order, alert }) => ({
  signOut: {},
  getMe: {},
  updateMe: { body: { mode: "real" } },
  exportMyData: {},
  deleteMyAccount: { body: { confirm: "delete my account" } },
  getSettings: {},
  updateSettings: { body: { theme: "light" } },
  getPlan: {},
  getEntitlement: {},
  submitReceipt: { body: { store: "apple", receipt: "receipt" } },
  buyInTestStore: { body: { clientId: order.clientId, productId: "pregao.mobile.yearly" } },
  getPushStatus: {},
  registerDevice: { body: { token: "ExponentPushToken[phone]", language: "pt" } },
  findInstruments: {},
  getBrokers: {},
  listWatchlists: {},
  getChartLayout: { params: { symbol } },
  listChartTemplates: {},
  listAlerts: {},
  deleteAlert: { params: { id: alert.id } },
  listOrders: { query: { mode, clientId: order.clientId } },
  listPositions: { query: { mode } },
  getAccount: { query: { mode } },
  cancelOrder: { params: { id: order.id } },
  cancelAllOrders: { body: { mode } },
  flattenPosition: { params: { symbol }, body: { mode, clientId: order.clientId } },
  protectPosition: { params: { symbol }, body: { mode, bracket: { stopTicks: 10 } } },
  configureAccount: { body: { mode, limits: { dailyLoss: 1 } } },
  resetSimulator: {},
  endReplay: {},
  getResults: { query: { mode } },
  exportResults: { query: { mode } },
});

export const callsOfLicensedUser = ({ order, watchlist, template }) => ({
  placeOrder: {
    body: { mode, clientId: order.clientId, symbol, side: "buy", type: "market", qty: 100, validity: "day" },
  },
  placeCross: { body: { mode, clientId: order.clientId, symbol, qty: 100, price: 37.52 } },
  modifyOrder: { params: { id: order.id }, body: { price: 37.3 } },
  reversePosition: { params: { symbol }, body: { mode, clientId: order.clientId } },
  createWatchlist: { body: { name: "New" } },
  updateWatchlist: { params: { id: watchlist.id }, body: { name: "Renamed" } },
  deleteWatchlist: { params: { id: watchlist.id } },
  saveChartLayout: { params: { symbol }, body: { ...CHART, drawings: [] } },
  deleteChartLayout: { params: { symbol } },
  saveChartTemplate: { body: { ...CHART, timeframe: "D", name: template.name } },
  deleteChartTemplate: { params: { id: template.id } },
  createAlert: { body: { kind: "above", symbol, price: 99 } },
  getCandles: { query: { symbol, timeframe: "1m" } },
  getSparkline: { query: { symbol } },
  getProfile: { query: stretch },
  getFootprint: { query: { ...stretch, timeframe: "1m" } },
  getBrokerFlow: { query: { ...stretch, timeframe: "1m", broker: 3 } },
  listReplayDays: {},
  getReplay: {},
  startReplay: { body: { ...REPLAY_DAY, isPaused: true } },
  controlReplay: { body: { speed: 9 } },
  getMarketQuote: { query: { symbol: "SPX" } },
  getFx: {},
  getPtax: {},
  listTickers: { query: { group: "index" } },
  listNews: {},
  listEvents: { query: { date } },
  getNextEventDay: { query: { date } },
});
