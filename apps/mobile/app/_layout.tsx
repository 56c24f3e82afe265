export { AppRoot as default } from "../src/features/shell/app-root";
export { CrashedApp as ErrorBoundary } from "../src/features/shell/crash-screen";

/** An instrument opened by a link still has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };
