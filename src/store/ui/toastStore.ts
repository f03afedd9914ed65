import { create } from "zustand";

import { messageOf } from "@/src/domain/refusal";

export const useToast = create<{ message: string | null; serial: number }>(() => ({
  message: null,
  serial: 0,
}));

export const showToast = (message: string) =>
  useToast.setState(({ serial }) => ({ message, serial: serial + 1 }));

export const hideToast = () => useToast.setState({ message: null });

/** Runs an action, and tells the family why if it is refused or fails. */
export async function attempt<Result>(action: () => Result | Promise<Result>) {
  try {
    return await action();
  } catch (error) {
    showToast(messageOf(error));
    return undefined;
  }
}
