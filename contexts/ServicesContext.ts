import type { ComponentType } from "react";
import type { Services } from "../services/services";
import { createRequiredContext } from "./required-context";

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");

export const [TabNavigatorContext, useTabNavigator] =
  createRequiredContext<ComponentType>("TabNavigatorContext");
