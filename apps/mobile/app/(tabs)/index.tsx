export { WatchlistScreen as default } from "../../src/features/watchlist/watchlist-screen";
