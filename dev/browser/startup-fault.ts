export const STARTUP_FAULTS = [
  "none",
  "slow copy",
  "storage full",
  "damaged dictionary",
  "damaged user data",
] as const;

export type StartupFault = (typeof STARTUP_FAULTS)[number];

const STORAGE_KEY = "startup-fault";

export function restartWithFault(fault: StartupFault): void {
  sessionStorage.setItem(STORAGE_KEY, fault);
  location.assign("/");
}

/** A fault lasts for one start. */
export function takeStartupFault(): StartupFault {
  const storedFault = sessionStorage.getItem(STORAGE_KEY);
  sessionStorage.removeItem(STORAGE_KEY);
  return STARTUP_FAULTS.find((fault) => fault === storedFault) ?? "none";
}
