export type Tone = "primary" | "success" | "warning" | "danger" | "accent" | "neutral";

/** `ink` is text on any ground, or a solid fill under `onInk`; `tint` is a soft fill under `onTint`. */
export interface ToneColors {
  ink: string;
  onInk: string;
  tint: string;
  onTint: string;
}

export interface Theme {
  name: "light" | "dark" | "hero";
  colors: {
    ground: string;
    card: string;
    /** Tracks, skeletons and disabled controls. */
    well: string;
    hairline: string;
    /** The edge of a control, at 3:1. */
    outline: string;
    text: string;
    muted: string;
    scrim: string;
  };
  tones: Record<Tone, ToneColors>;
  /** Values for `boxShadow`. */
  shadows: { card: string; raised: string; glow: string };
}

const toneOn =
  (onInk: string) =>
  (ink: string, tint: string, onTint = ink): ToneColors => ({ ink, onInk, tint, onTint });
const lightTone = toneOn("#FFFFFF");
const darkTone = toneOn("#020617");
const heroTone = (onTint: string): ToneColors => toneOn("#0B2B64")("#FFFFFF", "#061A4070", onTint);

export const lightTheme: Theme = {
  name: "light",
  colors: {
    ground: "#F0F9FF",
    card: "#FFFFFF",
    well: "#E4EDF5",
    hairline: "#E2E8F0",
    outline: "#8090A6",
    text: "#0F172A",
    muted: "#475569",
    scrim: "#0F172A73",
  },
  tones: {
    primary: lightTone("#0369A1", "#DBF0FE"),
    success: lightTone("#047857", "#D1FAE5"),
    warning: lightTone("#B45309", "#FEF3C7", "#92400E"),
    danger: lightTone("#B91C1C", "#FEE2E2"),
    accent: lightTone("#C24827", "#FFEDE5", "#9A3A1F"),
    neutral: lightTone("#475569", "#E9EFF5"),
  },
  shadows: { card: "0 2px 8px #0C4A6E0D", raised: "0 8px 28px #0C4A6E24", glow: "0 6px 16px #0369A138" },
};

export const darkTheme: Theme = {
  name: "dark",
  colors: {
    ground: "#020617",
    card: "#0F172A",
    well: "#1E293B",
    hairline: "#1E293B",
    outline: "#64748B",
    text: "#F8FAFC",
    muted: "#CBD5E1",
    scrim: "#000000A6",
  },
  tones: {
    primary: darkTone("#38BDF8", "#0C2F4A"),
    success: darkTone("#34D399", "#0A3330"),
    warning: darkTone("#FBBF24", "#382A12"),
    danger: darkTone("#F87171", "#3D1822"),
    accent: darkTone("#FF9670", "#3B221F"),
    neutral: darkTone("#CBD5E1", "#1E293B"),
  },
  shadows: { card: "0 2px 8px #00000040", raised: "0 8px 28px #00000080", glow: "0 6px 16px #38BDF81F" },
};

/** In force inside the hero card, in both schemes. Its fills are translucent, and lie on `heroBackdrop`. */
export const heroTheme: Theme = {
  name: "hero",
  colors: {
    ground: "#FFFFFF00",
    card: "#FFFFFF14",
    well: "#061A4059",
    hairline: "#FFFFFF2E",
    outline: "#E0F2FE",
    text: "#FFFFFF",
    muted: "#F0F9FF",
    scrim: "#0F172A73",
  },
  tones: {
    primary: heroTone("#E0F2FE"),
    success: heroTone("#A7F3D0"),
    warning: heroTone("#FDE68A"),
    danger: heroTone("#FECACA"),
    accent: heroTone("#FFD6C5"),
    neutral: heroTone("#FFFFFF"),
  },
  shadows: { card: "0 0 0 #00000000", raised: "0 8px 28px #061A4040", glow: "0 4px 12px #061A4033" },
};

export const heroBackdrop = {
  gradient: ["#0B2B64", "#0C5C8C", "#0C8B8C"],
  /** Deepens the teal end, where white text would otherwise fall short of 4.5:1. */
  veil: "#0B2B6447",
  glow: "#38BDF8",
  glowOpacity: 0.16,
  ring: "#7DD3FC",
} as const;
