export { MarketsScreen as default } from "../../src/features/markets/markets-screen";
