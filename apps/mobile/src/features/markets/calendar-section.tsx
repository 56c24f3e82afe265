import { brasilia, type IsoDate } from "@pregao/core";
import { type CalendarEvent, getNextEventDay, IMPORTANCES, listEvents } from "@pregao/protocol";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useFormat, useLanguage, useTexts } from "../../i18n";
import { useApi, useConnection, useTerminal } from "../../session";
import { Chip, EmptyState, Figure, makeStyles, margins, Text } from "../../ui";
import { Cached } from "./cached";
import { texts } from "./texts";
import { WeekPicker } from "./week-picker";

const COUNTRIES = ["BR", "US"] as const;
const isKnown = (code: string): code is (typeof COUNTRIES)[number] => code in texts.pt.country;
const IMPORTANCE_COLOURS = { low: "muted", medium: "accent", high: "warning" } as const;
const rankOf = (importance: CalendarEvent["importance"]) => IMPORTANCES.indexOf(importance);

function EventRow({ event, isHighlighted }: { event: CalendarEvent; isHighlighted: boolean }) {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  const { importance, timing, source } = event;
  const notes = [
    isKnown(event.country) ? t(`country.${event.country}`) : event.country,
    source === "bundled" ? t("bundled") : source,
    timing === "expected" && t("expected"),
  ];
  return (
    <View testID="event-row" style={[styles.event, isHighlighted && styles.highlighted]}>
      <View style={styles.when}>
        <Text weight="bold">{timing === "allDay" ? t("allDay") : format.minute(event.datetime)}</Text>
        <Text size="label" weight="semibold" colour={IMPORTANCE_COLOURS[importance]}>
          {`${"●".repeat(rankOf(importance) + 1)} ${t(`importance.${importance}`)}`}
        </Text>
      </View>
      <View style={styles.what}>
        <Text prose weight="semibold">
          {event.event}
        </Text>
        <Text size="table" colour="muted">
          {notes.filter(Boolean).join(" · ")}
        </Text>
        {timing !== "allDay" && (
          <View style={styles.figures}>
            {(["previous", "forecast", "actual"] as const).map((part) => (
              <Figure
                key={part}
                label={t(part)}
                value={event[part] ?? "—"}
                colour={event[part] ? "text" : "muted"}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

function NoEvents({ date, onPick }: { date: IsoDate; onPick(date: IsoDate): void }) {
  const t = useTexts(texts);
  const format = useFormat();
  const api = useApi();
  const next = useQuery({
    queryKey: ["nextEventDay", date],
    queryFn: () => api.call(getNextEventDay, { query: { date } }),
  }).data?.date;
  const action = next
    ? { label: t("goToNext", { date: format.day(next) }), onPress: () => onPick(next) }
    : undefined;
  return <EmptyState icon="clock" title={t("noEvents")} action={action} />;
}

export function CalendarSection({ linkedDate, linkedEvent }: { linkedDate?: IsoDate; linkedEvent?: string }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const api = useApi();
  const lang = useLanguage();
  // The connection's state is followed so that this renders again once the market's time is known.
  useConnection();
  const today = brasilia.date(useTerminal().connection.marketNowMs() ?? Date.now());
  const [picked, setPicked] = useState(linkedDate);
  const [least, setLeast] = useState<CalendarEvent["importance"]>("low");
  const [country, setCountry] = useState<string>();
  const date = picked ?? today;
  const passes = (event: CalendarEvent) =>
    rankOf(event.importance) >= rankOf(least) && (country ?? event.country) === event.country;

  return (
    <>
      <WeekPicker today={today} value={date} onChange={setPicked} />
      <View style={styles.filters}>
        {(["medium", "high"] as const).map((level) => (
          <Chip
            key={level}
            label={t(`filter.${level}`)}
            selected={least === level}
            onPress={() => setLeast(least === level ? "low" : level)}
          />
        ))}
        {COUNTRIES.map((code) => (
          <Chip
            key={code}
            label={t(`country.${code}`)}
            selected={country === code}
            onPress={() => setCountry(country === code ? undefined : code)}
          />
        ))}
      </View>
      <Cached name={`calendar ${date} ${lang}`} load={() => api.call(listEvents, { query: { date, lang } })}>
        {(events) => {
          if (events.length === 0) return <NoEvents date={date} onPick={setPicked} />;
          if (!events.some(passes)) return <EmptyState icon="search" title={t("noMatch")} />;
          return (
            <ScrollView tabIndex={0}>
              {events.filter(passes).map((event) => (
                <EventRow key={event.id} event={event} isHighlighted={event.id === linkedEvent} />
              ))}
            </ScrollView>
          );
        }}
      </Cached>
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  filters: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, paddingHorizontal: margins.instrument },
  event: {
    flexDirection: "row",
    gap: 8,
    paddingHorizontal: margins.list,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  highlighted: { backgroundColor: colours.surface },
  when: { width: 76, gap: 3 },
  what: { flex: 1, gap: 3 },
  figures: { flexDirection: "row", marginTop: 4 },
}));
