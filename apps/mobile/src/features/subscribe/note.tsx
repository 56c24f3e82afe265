import { StyleSheet, View, type ViewProps } from "react-native";
import { type Colour, Icon, type IconName, Text } from "../../ui";

interface NoteProps extends Pick<ViewProps, "role"> {
  icon: IconName;
  colour?: Colour;
  children: string;
}

export function Note({ icon, colour, children, role }: NoteProps) {
  return (
    <View role={role} style={styles.note}>
      <Icon name={icon} size={20} colour={colour} />
      <Text prose style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: 8 },
  words: { flex: 1 },
});
