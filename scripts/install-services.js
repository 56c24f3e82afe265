import { existsSync } from "node:fs";
import { canInstallPackages, installPackages } from "./debian.js";

/** Debian's packages, each with a file that shows it is installed. */
const PACKAGES = {
  postgresql: "/usr/lib/postgresql",
  "nats-server": "/usr/sbin/nats-server",
  "libquickfix-dev": "/usr/include/quickfix",
  "g++": "/usr/bin/g++",
  iproute2: "/usr/bin/ip",
};

const missing = Object.keys(PACKAGES).filter((name) => !existsSync(PACKAGES[name]));
if (missing.length > 0 && canInstallPackages) await installPackages(missing);
