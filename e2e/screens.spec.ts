import { join } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import { LEGS } from "./support/tour";

/** Names a folder for a picture of each stop, and widens the tour from the smallest phone to every setting. */
const { PREGAO_PICTURES } = process.env;

const SETTINGS = [
  { name: "small-pt", width: 360, height: 640, language: "pt" },
  { name: "small-en-light", width: 360, height: 640, language: "en", theme: "light" },
  { name: "small-pt-large-text", width: 360, height: 640, language: "pt", hasLargeText: true },
  { name: "phone-pt", width: 390, height: 844, language: "pt" },
  { name: "phone-en", width: 390, height: 844, language: "en" },
  { name: "landscape-pt", width: 844, height: 390, language: "pt", theme: "light", colourBlind: true },
  { name: "desktop-en", width: 1280, height: 800, language: "en", colourBlind: true },
].slice(0, PREGAO_PICTURES ? undefined : 1);

/** A browser has no font scale. This applies a phone's largest: double for prose, and what 360 points allow for the rest. */
function enlargeText() {
  for (const text of document.querySelectorAll("[dir=auto]:not([data-enlarged])")) {
    const { fontSize, lineHeight, fontVariantNumeric } = getComputedStyle(text);
    const scale = fontVariantNumeric === "tabular-nums" ? 1.16 : 2;
    text.dataset.enlarged = "";
    text.style.fontSize = `${Number.parseFloat(fontSize) * scale}px`;
    if (lineHeight !== "normal") text.style.lineHeight = `${Number.parseFloat(lineHeight) * scale}px`;
  }
}

/** Texts that are cut short. A broker's name may be, but never a figure or a control's label. */
function clippedTexts(): string[] {
  return [...document.querySelectorAll("[dir=auto]")]
    .filter((text) => text.checkVisibility() && !text.closest("[aria-hidden=true]"))
    .filter((text) => text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4)
    .filter((text) => /\d/.test(text.textContent) || !text.closest("[data-testid$=-row]"))
    .map((text) => text.textContent);
}

async function seriousFaults(page: Page): Promise<string[]> {
  // What lies under a sheet has had its own turn.
  const scope = (await page.getByRole("dialog").count()) > 0 ? "[role=dialog]" : "html";
  const { violations } = await new AxeBuilder({ page })
    .include(scope)
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)=".*?"/g, "")} ${nodes[0].failureSummary}`,
    );
}

test.use({ serverOptions: { feed: "demo" } });

for (const { name, width, height, language, theme = "dark", colourBlind = false, hasLargeText } of SETTINGS) {
  test.describe(name, () => {
    test.use({ viewport: { width, height }, locale: language === "pt" ? "pt-BR" : "en-US" });

    for (const [leg, walk] of Object.entries(LEGS)) {
      test(`${leg}: no text is clipped, and axe finds no serious fault`, async ({
        page,
        server,
        user,
        open,
      }) => {
        test.slow();
        await user.patch("/settings", { theme, colourBlind });
        let stops = 0;
        async function look(stop: string) {
          if (hasLargeText) await page.evaluate(enlargeText);
          const faults = [...(await seriousFaults(page)), ...(await page.evaluate(clippedTexts))];
          expect.soft(faults, stop).toEqual([]);
          const file = `${Object.keys(LEGS).indexOf(leg)}-${String(++stops).padStart(2, "0")}-${stop}.png`;
          if (PREGAO_PICTURES) await page.screenshot({ path: join(PREGAO_PICTURES, name, file) });
        }
        await walk({ page, server, user, open, look, say: (pt, en) => (language === "pt" ? pt : en) });
      });
    }
  });
}
