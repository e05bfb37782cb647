import { AppState, type AppStateStatus } from "react-native";

/** Calls the listeners that React Native's AppState mock has received in the current test. */
export function emitAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}
