/** What must be undone at a stop, which happens in reverse order. */
export class CleanUps {
  private readonly steps: (() => unknown)[] = [];

  readonly add = (step: () => unknown): void => {
    this.steps.push(step);
  };

  /** Runs every step even if one fails, and then throws the first failure. */
  readonly run = async (): Promise<void> => {
    const failures: unknown[] = [];
    for (const step of this.steps.splice(0).reverse()) {
      await (async () => step())().catch((error) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  };

  /** Gives what `start` made and the way to stop it. If `start` fails, what it had begun is undone. */
  static async guard<Started>(start: (onStop: CleanUps["add"]) => Promise<Started>) {
    const cleanUps = new CleanUps();
    try {
      return { ...(await start(cleanUps.add)), stop: cleanUps.run };
    } catch (error) {
      await cleanUps.run().catch(() => undefined);
      throw error;
    }
  }
}
