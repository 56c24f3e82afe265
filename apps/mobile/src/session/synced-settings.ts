import { type Api, Cell } from "@pregao/client";
import {
  changedSettings,
  getSettings,
  type Settings,
  type SettingsChange,
  updateSettings,
} from "@pregao/protocol";
import pLimit from "p-limit";
import { translator } from "../i18n";
import { showFailure } from "./failures";
import { texts } from "./texts";

const t = translator(texts);

/** The user's settings, kept in step with the server's copy. */
export class SyncedSettings {
  /** The saved settings, with the changes still on their way laid over them. */
  readonly shown: Cell<Settings>;

  private readonly unsavedChanges: SettingsChange[] = [];
  /** Keeps calls in order, so that an older answer cannot replace a newer one. */
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly api: Api,
    public saved: Settings,
    private readonly onChange: () => void,
  ) {
    this.shown = new Cell(saved);
  }

  /** Shows the change at once. If it cannot be saved, takes it back, says so and answers false. */
  change(change: SettingsChange): Promise<boolean> {
    this.unsavedChanges.push(change);
    this.show();
    return this.inTurn(async () => {
      try {
        this.saved = await this.api.call(updateSettings, { body: change });
        return true;
      } catch (error) {
        showFailure(t("settingsNotSaved"), error, () => this.change(change));
        return false;
      } finally {
        this.unsavedChanges.shift();
        this.show();
      }
    });
  }

  refresh(): Promise<void> {
    return this.inTurn(async () => {
      this.saved = await this.api.call(getSettings);
      this.show();
    });
  }

  private show(): void {
    this.shown.set(this.unsavedChanges.reduce<Settings>(changedSettings, this.saved));
    this.onChange();
  }
}
