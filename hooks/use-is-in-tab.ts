import { createContext, use } from "react";

/** True for a screen that has the tab bar below it; false again inside a modal, which covers the tab bar. */
export const TabContext = createContext(false);

export function useIsInTab(): boolean {
  return use(TabContext);
}
