import { createContext, use } from "react";

import type { BannerProps } from "@/components/ui/banner";

export interface Toast extends Pick<BannerProps, "icon" | "tone" | "title" | "message"> {
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}
