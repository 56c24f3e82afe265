import type { TestServer } from "./server";

/** The flags that point the command line at a test server's storage. */
export const storageFlagsOf = ({ options: { dataDir, database } }: TestServer) => [
  ...["--data", dataDir],
  ...(database ? ["--database", database] : []),
];

/** Moves the server off its storage and its broker, for another process to take, until the function returned is called. */
export async function stepAside(server: TestServer) {
  const { dataDir, database, broker } = server.options;
  await server.restart({ dataDir: `${dataDir}/aside`, database: undefined, broker: undefined });
  // Stopping the server then removes the whole folder.
  server.options.dataDir = dataDir;
  return () => server.restart({ database, broker });
}
