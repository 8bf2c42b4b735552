import { createElement, type ReactNode } from "react";
import { useTabNavigator } from "../../contexts/ServicesContext";

export default function TabLayout(): ReactNode {
  return createElement(useTabNavigator());
}
