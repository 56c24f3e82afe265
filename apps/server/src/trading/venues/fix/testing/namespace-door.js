// Runs inside a private network namespace, since QuickFIX listens on every interface. It starts the acceptor there,
// and lets a test reach its port through a Unix socket.
import { execFileSync, spawn } from "node:child_process";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

const [door, port, program, settings] = process.argv.slice(2);
execFileSync("ip", ["link", "set", "lo", "up"]);
createServer((outside) => {
  const inside = connect({ host: "127.0.0.1", port: Number(port), noDelay: true });
  pipeline(outside, inside, outside, () => undefined);
}).listen(door, () =>
  spawn(program, [settings], { stdio: "inherit" }).on("exit", (code) => process.exit(code ?? 1)),
);
