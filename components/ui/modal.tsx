import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { Keyboard, Modal as NativeModal } from "react-native";

import { TabContext } from "@/hooks/use-is-in-tab";
import { useTheme } from "@/hooks/use-theme";

import { ThemeProvider } from "./theme-provider";

/** An edge-to-edge window above the app, shown while it is mounted. Android Back calls `onClose`. */
export function Modal({ onClose, children }: PropsWithChildren<{ onClose: () => void }>): ReactElement {
  const { scheme } = useTheme();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <NativeModal
      testID="modal"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <TabContext value={false}>
        <ThemeProvider scheme={scheme}>{children}</ThemeProvider>
      </TabContext>
    </NativeModal>
  );
}
