import { realpathSync } from "node:fs";
import { setUp } from "./set-up.js";
import { inRoot } from "./steps.js";

// npm prepares a package before packing it, as it does to install one from Git, but also after every install in
// the checkout itself. Only packing needs a build.
const { npm_command: command, npm_config_local_prefix: project = "." } = process.env;
const isInCheckout = realpathSync(project) === realpathSync(inRoot(""));

if (!isInCheckout || command === "pack" || command === "publish") await setUp();
