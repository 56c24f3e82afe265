import { router, useLocalSearchParams } from "expo-router";
import { useTexts } from "../../i18n";
import { Screen, Tabs } from "../../ui";
import { CalendarSection } from "./calendar-section";
import { NewsSection } from "./news-section";
import { QuotesSection } from "./quotes-section";
import { texts } from "./texts";

const SECTIONS = ["quotes", "news", "calendar"] as const;

export function MarketsScreen() {
  const t = useTexts(texts);
  // The section is in the address, so that a tapped push can open an event.
  const params = useLocalSearchParams<{ section?: string; date?: string; event?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? "quotes";
  const linkedDate =
    /^20\d\d-\d\d-\d\d$/.test(params.date ?? "") && Date.parse(params.date ?? "") ? params.date : undefined;
  const tabs = SECTIONS.map((value) => ({ value, label: t(`section.${value}`) }));
  return (
    <Screen
      title={t("title")}
      tabs={<Tabs tabs={tabs} value={section} onChange={(next) => router.setParams({ section: next })} />}
    >
      {section === "quotes" && <QuotesSection />}
      {section === "news" && <NewsSection />}
      {section === "calendar" && (
        <CalendarSection
          key={`${linkedDate} ${params.event}`}
          linkedDate={linkedDate}
          linkedEvent={params.event}
        />
      )}
    </Screen>
  );
}
