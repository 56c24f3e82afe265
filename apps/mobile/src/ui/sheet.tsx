import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect } from "react";
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTexts } from "../i18n";
import { onBackButton } from "../platform";
import { ignoreBounce } from "./bounce-shield";
import { Boundary } from "./boundary";
import { IconButton } from "./button";
import { ErrorState } from "./states";
import { Text } from "./text";
import { texts } from "./texts";
import { COLUMN_WIDTH, makeStyles, margins, radii, ThemeContext, useTheme } from "./theme";

interface SheetProps {
  /** Defaults to true, for a sheet that is mounted only while it is wanted. */
  open?: boolean;
  title: string;
  onClose(): void;
  /** Stands at full height instead of fitting its content, for a list that a search narrows. */
  tall?: boolean;
  /** Mounted afresh on each opening, at the app's root: a screen's own contexts do not reach it. */
  children: ReactNode;
}

const ANIMATION = { duration: 160 };
const TALL = ["92%"];

/** It leaves at once rather than sliding out, so its buttons cannot be hit twice and the prices are back. */
export function Sheet({ open = true, ...sheet }: SheetProps) {
  useLayoutEffect(() => {
    if (!open) return;
    // A sheet rises only above its own keyboard, and would open behind the screen's.
    Keyboard.dismiss();
    // Its main button lies over the trading bar's, so a double tap on either would press both.
    ignoreBounce();
    return ignoreBounce;
  }, [open]);
  const theme = useTheme();
  if (!open) return null;
  return (
    <Portal>
      <ThemeContext value={theme.lifted ?? theme}>
        <OpenSheet {...sheet} />
      </ThemeContext>
    </Portal>
  );
}

function OpenSheet({ title, onClose, tall, children }: SheetProps) {
  const t = useTexts(texts);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const close = useEffectEvent(onClose);
  useEffect(() => onBackButton(() => close()), []);

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          backgroundComponent={null}
          handleComponent={Handle}
          style={styles.sheet}
          enablePanDownToClose
          // Room for over-dragging lies below the window, where a browser would scroll to it.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enableContentPanningGesture={false}
          enableDynamicSizing={!tall}
          snapPoints={tall ? TALL : undefined}
          maxDynamicContentSize={height * 0.9 - insets.top}
          topInset={insets.top}
          keyboardBlurBehavior="restore"
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + margins.list }]}>
              <View style={styles.header}>
                <Text prose role="heading" size="price" weight="bold" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t("close")} onPress={onClose} />
              </View>
              <Boundary fallback={(retry) => <ErrorState onRetry={retry} />}>{children}</Boundary>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colours }) => ({
  backdrop: { position: "absolute", inset: 0, backgroundColor: "#00000099" },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center", pointerEvents: "box-none" },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.background,
  },
  handle: {
    width: 36,
    height: 4,
    marginTop: 8,
    marginBottom: 4,
    borderRadius: 2,
    alignSelf: "center",
    backgroundColor: colours.selected,
  },
  content: { paddingHorizontal: margins.list, gap: 12 },
  header: { flexDirection: "row", alignItems: "center", marginRight: -12, marginBottom: -8 },
  title: { flex: 1 },
}));
