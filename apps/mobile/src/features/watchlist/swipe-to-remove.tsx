import type { ReactNode } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon, makeStyles, margins, Text } from "../../ui";

const THRESHOLD = 96;

interface SwipeToRemoveProps {
  label: string;
  onRemove(): void;
  children: ReactNode;
}

/** Removes on release past the threshold, in either direction. There is no second tap, since it can be undone. */
export function SwipeToRemove({ label, onRemove, children }: SwipeToRemoveProps) {
  const styles = useStyles();
  const underlay = (justifyContent: "flex-start" | "flex-end") => (
    <View aria-hidden style={[styles.underlay, { justifyContent }]}>
      <Icon name="trash" colour="onFill" size={20} />
      <Text weight="semibold" colour="onFill">
        {label}
      </Text>
    </View>
  );
  return (
    <Swipeable
      leftThreshold={THRESHOLD}
      rightThreshold={THRESHOLD}
      renderLeftActions={() => underlay("flex-start")}
      renderRightActions={() => underlay("flex-end")}
      onSwipeableWillOpen={onRemove}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  underlay: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: margins.list,
    backgroundColor: colours.sell,
  },
}));
