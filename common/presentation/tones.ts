/** A colour token that is readable as text on `surface` and on its own tint. */
export type Tone = "brandText" | "success" | "warning" | "danger" | "info" | "accent" | "textSecondary";

/** Written out, because Tailwind finds only complete class names in source files. */
export const TONE_CLASSES: Record<Tone, Record<"text" | "tint" | "border", string>> = {
  brandText: { text: "text-brandText", tint: "bg-brandText/12", border: "border-brandText/30" },
  success: { text: "text-success", tint: "bg-success/12", border: "border-success/30" },
  warning: { text: "text-warning", tint: "bg-warning/12", border: "border-warning/30" },
  danger: { text: "text-danger", tint: "bg-danger/12", border: "border-danger/30" },
  info: { text: "text-info", tint: "bg-info/12", border: "border-info/30" },
  accent: { text: "text-accent", tint: "bg-accent/12", border: "border-accent/30" },
  textSecondary: {
    text: "text-textSecondary",
    tint: "bg-textSecondary/12",
    border: "border-textSecondary/30",
  },
};
