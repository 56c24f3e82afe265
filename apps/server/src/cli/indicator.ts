import type { Command } from "commander";

export function addIndicatorCommand(_program: Command): void {}
