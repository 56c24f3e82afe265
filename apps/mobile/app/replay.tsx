export { ReplayScreen as default } from "../src/features/replay/replay-screen";
