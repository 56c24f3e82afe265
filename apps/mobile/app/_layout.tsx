export { AppRoot as default, CrashScreen as ErrorBoundary } from "../src/features/shell/app-root";

/** An instrument opened by a link still has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };
