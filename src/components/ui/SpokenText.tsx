import type { ComponentProps } from "react";

import { useSpeech } from "@/src/hooks/useSpeech";

import { InkText } from "./InkText";

type Props = Omit<ComponentProps<typeof InkText>, "children"> & {
  children: string;
  /** For words that keep changing, as a count does: how long a change must stand to be said. */
  restMs?: number;
};

/** Text that a screen reader says when it appears or changes. Only a browser heeds `aria-live`. */
export function SpokenText({ restMs, ...text }: Props) {
  useSpeech(text.children, restMs);
  return <InkText aria-live="polite" {...text} />;
}
