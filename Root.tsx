import { ExpoRoot } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { ServicesContext, TabNavigatorContext } from "./contexts/ServicesContext";
import type { Services } from "./services/services";

const routes = require.context("./app");

export function Root({
  services,
  TabNavigator,
}: {
  services: Services;
  TabNavigator: ComponentType;
}): ReactNode {
  return (
    <ServicesContext value={services}>
      <TabNavigatorContext value={TabNavigator}>
        <ExpoRoot context={routes} />
      </TabNavigatorContext>
    </ServicesContext>
  );
}
