import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { RootStack } from "../components/navigation/RootStack";
import { AppProviders } from "../components/startup/AppProviders";

void SplashScreen.preventAutoHideAsync();

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <AppProviders>
        <RootStack />
      </AppProviders>
    </GestureHandlerRootView>
  );
}
