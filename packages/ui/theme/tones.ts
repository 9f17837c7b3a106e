/** Surface and content colours that have a contrast of at least 4.5:1 in both themes. */
export const TONE_CLASSES = {
  secondary: { surface: "bg-secondary", content: "text-secondary-foreground" },
  muted: { surface: "bg-muted", content: "text-muted-foreground" },
  warning: { surface: "bg-warning", content: "text-warning-foreground" },
  destructive: { surface: "bg-destructive", content: "text-destructive-foreground" },
};

export type Tone = keyof typeof TONE_CLASSES;
