import { setUp } from "./set-up.js";

await setUp();
// npm runs scripts in the project's root, but the user's paths are relative to where they typed the command.
process.chdir(process.env.INIT_CWD ?? ".");
process.argv.splice(2, 0, "serve");
await import("../bin/pregao.js");
