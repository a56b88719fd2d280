/** Starts the app, holds the launch screen until fonts and records are loaded, and mounts the stack. */
import Feather from "@expo/vector-icons/Feather";
import { BottomSheetProvider } from "@swmansion/react-native-bottom-sheet";
import { useFonts } from "expo-font";
import { DefaultTheme, SplashScreen, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { FONT_ASSETS } from "../catalog/fontAssets.generated";
import { EmptyState } from "../components/EmptyState";
import { selectAppStatus } from "../store/appSlice";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { startApp } from "../store/lifecycleThunks";
import { renderInErrorBoundary } from "./ScreenErrorBoundary";

void SplashScreen.preventAutoHideAsync();

function RootStack(): ReactNode {
  const { theme } = useUnistyles();
  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: theme.canvas } }}
    >
      <Stack
        screenLayout={renderInErrorBoundary}
        // The full-screen back swipe of iOS 26 would take drags from sliders, pickers and the photo.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactNode {
  const dispatch = useAppDispatch();
  const appStatus = useAppSelector(selectAppStatus);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Feather.font });
  const isLoading = appStatus === "loading" || !(areFontsLoaded || fontError);

  useEffect(() => {
    void dispatch(startApp());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) void SplashScreen.hideAsync();
  }, [isLoading]);

  return (
    <View style={styles.root}>
      <StatusBar style="auto" />
      {!isLoading && appStatus === "failed" && (
        <EmptyState
          icon="hard-drive"
          title="Your designs didn't load"
          message="Inlay couldn't use this iPhone's storage. Nothing was changed. Free up some space, then try again."
          action={{ label: "Try again", onPress: () => void dispatch(startApp()) }}
        />
      )}
      {!isLoading && appStatus === "ready" && (
        <GestureHandlerRootView>
          <KeyboardProvider>
            <BottomSheetProvider>
              <RootStack />
            </BottomSheetProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  root: { backgroundColor: theme.canvas, flex: 1 },
}));
