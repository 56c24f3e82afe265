import type { Api, ConnectionState, Terminal } from "@pregao/client";
import type { Mode } from "@pregao/core";
import type { Settings, User } from "@pregao/protocol";
import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactNode, use } from "react";
import { useCell, useSelected } from "../state/cell";
import type { RunningReplay } from "./practice";
import type { Session } from "./session";

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ session, children }: { session: Session; children: ReactNode }) {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

/** For changing things: `changeSettings`, `setMode`, `setUser` and `refreshUser`. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("Routes and sheets are drawn only while someone is signed in");
  return session;
}

export const usePractice = (): RunningReplay | undefined => useCell(useSession().practice.running);

export function useTerminal(): Terminal {
  const { practice, live } = useSession();
  return useSelected(practice.running, (running) => running?.terminal ?? live);
}

export const useApi = (): Api => useTerminal().api;
export const useConnection = (): ConnectionState => useCell(useTerminal().connection.state);
export const useUser = (): User => useCell(useSession().user);
export const useSettings = (): Settings => useCell(useSession().settings);
export const useMode = (): Mode => useCell(useSession().mode);
