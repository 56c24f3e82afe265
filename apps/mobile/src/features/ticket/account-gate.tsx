import type { ReactNode } from "react";
import { useMode, useTerminal } from "../../session";
import { ErrorState, Loading } from "../../ui";
import { useAccount } from "./use-account";

/** Shows its children once the account has loaded, so that "not loaded" never looks like "nothing open". */
export function AccountGate({ children }: { children: ReactNode }) {
  const { accounts, connection } = useTerminal();
  const mode = useMode();
  const { status } = useAccount();
  if (status === "loading") return <Loading />;
  if (status !== "failed") return children;
  return (
    <ErrorState
      onRetry={() =>
        connection.state.get().status === "live" ? accounts.of(mode).reload() : connection.wake()
      }
    />
  );
}
