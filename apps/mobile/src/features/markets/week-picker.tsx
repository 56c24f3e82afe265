import { addDays, type IsoDate, weekday } from "@pregao/core";
import { View } from "react-native";
import { useFormat, useTexts } from "../../i18n";
import { Chip, IconButton, makeStyles, margins, radii, Text, Touchable } from "../../ui";
import { texts } from "./texts";

interface WeekPickerProps {
  today: IsoDate;
  value: IsoDate;
  onChange(date: IsoDate): void;
}

/** Seven days at a time, counted from yesterday so that tomorrow is always one tap away. */
export function WeekPicker({ today, value, onChange }: WeekPickerProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  const first = addDays(value, -((weekday(value) - weekday(today) + 8) % 7));
  const names = t("weekdays").split(" ");
  return (
    <View style={styles.picker}>
      <View style={styles.line}>
        <Text role="heading" size="price" weight="bold" style={styles.title}>
          {format.day(value)}
        </Text>
        {value !== today && <Chip label={t("today")} onPress={() => onChange(today)} />}
        <IconButton icon="back" label={t("previousWeek")} onPress={() => onChange(addDays(value, -7))} />
        <IconButton icon="forward" label={t("nextWeek")} onPress={() => onChange(addDays(value, 7))} />
      </View>
      <View role="radiogroup" style={styles.line}>
        {names
          .map((_, at) => addDays(first, at))
          .map((date) => (
            <Touchable
              key={date}
              role="radio"
              aria-label={format.day(date)}
              aria-checked={date === value}
              onPress={() => onChange(date)}
              style={[styles.day, date === value && styles.chosen]}
            >
              <Text size="label" colour={date === value ? "text" : "muted"}>
                {names[weekday(date)]}
              </Text>
              <Text weight="bold" colour={date === today && date !== value ? "accent" : "text"}>
                {Number(date.slice(8))}
              </Text>
            </Touchable>
          ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  picker: { paddingHorizontal: margins.instrument },
  line: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, paddingLeft: margins.list - margins.instrument },
  day: {
    flex: 1,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  chosen: { backgroundColor: colours.selected },
}));
