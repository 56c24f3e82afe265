export { access, restoreSession, signIn, signOut } from "./access";
export { describeFailure, showFailure } from "./failures";
export {
  SessionProvider,
  useApi,
  useConnection,
  useMode,
  usePractice,
  useSession,
  useSettings,
  useTerminal,
  useUser,
} from "./hooks";
