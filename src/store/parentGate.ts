/** The one gate in front of everything that only a parent may do. */
import { create } from "zustand";

import { PARENT_MODE_MS } from "@/src/domain/limits";
import { Refusal } from "@/src/domain/refusal";
import { now } from "@/src/services/clockService";
import { authenticate, hasPasscode } from "@/src/services/unlockService";

export const PASSCODE_MESSAGE = "Set a device passcode in Settings to continue";

type Session = {
  openedAt: number;
  /** The same moment on a clock that Settings cannot change. */
  openedAtUptime: number;
  lastSeenAt: number;
  timer: ReturnType<typeof setTimeout>;
};

export const useParentGate = create<{ session: Session | null; isPrompting: boolean }>(() => ({
  session: null,
  isPrompting: false,
}));

export const useIsParentMode = () => useParentGate((gate) => gate.session !== null);

export function lockParentMode() {
  clearTimeout(useParentGate.getState().session?.timer);
  useParentGate.setState({ session: null });
}

/** Goes by the clocks, since timers stop while a phone sleeps. */
export function isParentModeOpen() {
  const { session } = useParentGate.getState();
  if (!session) return false;
  const time = now().getTime();
  const elapsed = Math.max(time - session.openedAt, performance.now() - session.openedAtUptime);
  return time >= session.lastSeenAt && elapsed < PARENT_MODE_MS;
}

/** Locks if the time is up. Otherwise it notes the time, which shows a clock set back later. */
export function enforceParentDeadline() {
  const { session } = useParentGate.getState();
  if (!session) return;
  if (!isParentModeOpen()) return lockParentMode();
  useParentGate.setState({ session: { ...session, lastSeenAt: now().getTime() } });
}

export function requireParent() {
  enforceParentDeadline();
  if (!isParentModeOpen()) throw new Refusal("Parent Mode is locked. Unlock it to do that.");
}

/** Raises the device's prompt. A second call while it is up gets `false`. */
export async function askForParent(reason: string) {
  if (useParentGate.getState().isPrompting) return false;
  useParentGate.setState({ isPrompting: true });
  try {
    const outcome = (await hasPasscode()) ? await authenticate(reason) : "noPasscode";
    if (outcome === "noPasscode") throw new Refusal(PASSCODE_MESSAGE);
    if (outcome === "failed") throw new Refusal("The device did not unlock. Please try again.");
    return outcome === "unlocked";
  } finally {
    useParentGate.setState({ isPrompting: false });
  }
}

/** For what cannot be undone: Parent Mode, and the prompt once more. */
export function askParentAgain(reason: string) {
  requireParent();
  return askForParent(reason);
}

export async function unlockParentMode() {
  if (!(await askForParent("Open Parent Mode"))) return false;
  lockParentMode();
  const openedAt = now().getTime();
  const timer = setTimeout(lockParentMode, PARENT_MODE_MS);
  useParentGate.setState({
    session: { openedAt, openedAtUptime: performance.now(), lastSeenAt: openedAt, timer },
  });
  return true;
}
