import type { ReactNode } from "react";
import { create } from "zustand";

import type glyphs from "@/assets/fonts/glyphs.json";

export type DialogChoice = { label: string; icon?: keyof typeof glyphs; isDestructive?: boolean };

type Question<Choice> = {
  title: string;
  message?: string;
  illustration?: ReactNode;
  choices: Choice[];
  /** Makes it the boldest button, which is otherwise the one that changes nothing. */
  advisesFirstChoice?: boolean;
  dismissLabel: string;
  dismissIcon?: DialogChoice["icon"];
};

type OpenDialog = Question<DialogChoice> & { answer: (choiceIndex?: number) => void };

export const useDialog = create<{ open: OpenDialog | null }>(() => ({ open: null }));

export const dismissDialog = () => useDialog.getState().open?.answer();

/** Resolves to the choice made, or undefined if the dialog was dismissed. */
export function showDialog<Choice extends DialogChoice>(question: Question<Choice>) {
  dismissDialog();
  return new Promise<Choice | undefined>((resolve) => {
    const answer = (choiceIndex = -1) => {
      resolve(question.choices[choiceIndex]);
      // A follow-up question takes over the open modal: iOS won't show one while another closes.
      setTimeout(() =>
        useDialog.setState(({ open }) => ({ open: open?.answer === answer ? null : open })),
      );
    };
    useDialog.setState({ open: { ...question, answer } });
  });
}

export async function confirmLoss(title: string, message: string, label: string, keep = "Cancel") {
  const choices = [{ label, isDestructive: true }];
  return (await showDialog({ title, message, choices, dismissLabel: keep })) !== undefined;
}
