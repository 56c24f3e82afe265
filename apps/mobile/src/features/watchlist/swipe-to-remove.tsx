import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon, makeStyles, margins, Text } from "../../ui";

const THRESHOLD = 96;

interface SwipeToRemoveProps {
  label: string;
  enabled: boolean;
  onRemove(): void;
  children: ReactNode;
}

/** Removes on release past the threshold, in either direction. There is no second tap, since it can be undone. */
export function SwipeToRemove({ label, enabled, onRemove, children }: SwipeToRemoveProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setSwiping] = useState(false);
  const underlay = (justifyContent: "flex-start" | "flex-end") => (
    <View aria-hidden style={[styles.underlay, { justifyContent }]}>
      {isSwiping && (
        <>
          <Icon name="trash" colour="onFill" size={20} />
          <Text weight="semibold" colour="onFill">
            {label}
          </Text>
        </>
      )}
    </View>
  );
  return (
    <Swipeable
      enabled={enabled}
      leftThreshold={THRESHOLD}
      rightThreshold={THRESHOLD}
      renderLeftActions={() => underlay("flex-start")}
      renderRightActions={() => underlay("flex-end")}
      ref={swipeable}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillClose={() => setSwiping(false)}
      onSwipeableWillOpen={onRemove}
      // A row that is still here was put back by a failed save.
      onSwipeableOpen={() => swipeable.current?.close()}
    >
      {/* A browser would take the end of a swipe by mouse for a click. */}
      <View style={isSwiping && styles.untouchable}>{children}</View>
    </Swipeable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  untouchable: { pointerEvents: "none" },
  underlay: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: margins.list,
    backgroundColor: colours.sell,
  },
}));
