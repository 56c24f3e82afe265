export { PositionsScreen as default } from "../../src/features/positions/positions-screen";
