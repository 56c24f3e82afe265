import { router } from "expo-router";
import { useTexts } from "../../i18n";
import { Chip } from "../../ui";
import { texts } from "./texts";

export function ReplayEntry() {
  const t = useTexts(texts);
  return (
    <Chip label={t("title")} aria-label={t("entry")} icon="play" onPress={() => router.push("/replay")} />
  );
}
