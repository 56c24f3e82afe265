import { router } from "expo-router";
import { createContext, type ReactNode, use } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTexts } from "../i18n";
import { IconButton } from "./button";
import { Text } from "./text";
import { texts } from "./texts";
import { COLUMN_WIDTH, HEADER_HEIGHT, makeStyles, margins } from "./theme";
import { useIsLandscape } from "./use-is-landscape";

/** What the signed-in layout adds to every screen: the mode switch and its strip. */
export const ScreenChrome = createContext<{ action?: ReactNode; strip?: ReactNode }>({});

/** True above the tab bar, which already keeps clear of the home indicator. */
export const AboveTabBar = createContext(false);

interface ScreenProps {
  /** Without one there is no header. */
  title?: ReactNode;
  back?: boolean;
  /** On a phone on its side they share the header's line. */
  tabs?: ReactNode;
  children: ReactNode;
}

// A screen opened by its address has nothing behind it.
const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

export function Screen({ title, back, tabs, children }: ScreenProps) {
  const t = useTexts(texts);
  const styles = useStyles();
  const { action, strip } = use(ScreenChrome);
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: use(AboveTabBar) ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.column, isLandscape && title !== undefined && styles.wide, safeArea]}>
        {title !== undefined && (
          <>
            <View style={[styles.header, back && styles.headerWithBack]}>
              {back && <IconButton icon="back" label={t("back")} onPress={goBack} style={styles.back} />}
              <View style={styles.title}>
                {typeof title === "string" ? (
                  <Text role="heading" size={back ? "price" : "title"} weight="bold" numberOfLines={1}>
                    {title}
                  </Text>
                ) : (
                  title
                )}
              </View>
              {isLandscape && tabs && <View style={styles.tabs}>{tabs}</View>}
              {action}
            </View>
            {strip}
          </>
        )}
        {!isLandscape && tabs}
        <View style={styles.content}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  wide: { maxWidth: "100%" },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: margins.list,
    paddingRight: margins.instrument,
  },
  headerWithBack: { paddingLeft: 0 },
  back: { marginRight: -6 },
  title: { flex: 1, marginRight: 2, justifyContent: "center" },
  tabs: { flex: 2, marginRight: 12 },
  content: { flex: 1 },
}));
