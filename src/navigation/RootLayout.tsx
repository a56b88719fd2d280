/** Starts the app, holds the launch screen until fonts and records are loaded, and mounts the stack. */
import Feather from "@expo/vector-icons/Feather";
import { BottomSheetProvider } from "@swmansion/react-native-bottom-sheet";
import { useFonts } from "expo-font";
import { SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { FONT_ASSETS } from "../catalog/fontAssets.generated";
import { EmptyState } from "../components/EmptyState";
import { selectAppStatus } from "../store/appSlice";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { startApp } from "../store/lifecycleThunks";
import { renderInErrorBoundary } from "./ScreenErrorBoundary";

void SplashScreen.preventAutoHideAsync();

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
              <Stack screenLayout={renderInErrorBoundary} screenOptions={{ headerShown: false }} />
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
