export { SubscribeScreen as default } from "../src/features/subscribe/subscribe-screen";
