import { useStore } from "zustand";
import type { UserStore } from "../core/user-data/store";
import type { Settings, UserData } from "../core/user-data/types";
import { createRequiredContext } from "./required-context";

export const [UserDataContext, useUserStore] = createRequiredContext<UserStore>("UserDataContext");

export function useUserData<Selection>(select: (data: UserData) => Selection): Selection {
  return useStore(useUserStore(), select);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useUserData(({ settings }) => settings[name]);
}
