import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { addUp, OPERATIONS_PER_SEED, simulateSeeds } from "../apps/server/src/simulation/testing/world";

// Plays many seeds of the simulation. A run takes over its process's clock, so each core gets a process.

const { values } = parseArgs({
  options: {
    from: { type: "string", default: "1" },
    seeds: { type: "string", default: "10000" },
    jobs: { type: "string", default: `${availableParallelism()}` },
  },
});
const [from, seeds, jobs] = [values.from, values.seeds, values.jobs].map(Number);
if (![from, seeds, jobs].every((value) => Number.isSafeInteger(value) && value > 0)) {
  throw new Error("--from, --seeds and --jobs take whole numbers above 0.");
}

function playShares() {
  const share = Math.ceil(seeds / jobs);
  const children = Array.from({ length: Math.ceil(seeds / share) }, (_, at) => {
    const count = Math.min(share, seeds - at * share);
    return fork(process.argv[1], ["--from", `${from + at * share}`, "--seeds", `${count}`]);
  });
  process.on("exit", () => children.map((child) => child.kill()));
  for (const child of children) child.on("exit", (code) => code === 0 || process.exit(1));
  return Promise.all(children.map(async (child) => (await once(child, "message"))[0]));
}

if (process.send) {
  process.send(await simulateSeeds(from, seeds), () => process.exit());
} else {
  const counts = addUp(await playShares());
  console.table({ seeds, operations: seeds * OPERATIONS_PER_SEED, ...counts });
  console.log(`Every invariant held, in ${Math.round(process.uptime())} s.`);
}
