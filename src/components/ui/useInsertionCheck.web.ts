import { useEffect, useEffectEvent, type RefObject } from "react";

/** Asks about text on its way into `field`, which a browser lays out before it reports a change. */
export function useInsertionCheck(field: RefObject<unknown>, admits: (text: string) => boolean) {
  const check = useEffectEvent((event: InputEvent) => {
    if (event.data && !admits(event.data)) event.preventDefault();
  });
  useEffect(() => {
    const element = field.current as HTMLElement;
    element.addEventListener("beforeinput", check);
    return () => element.removeEventListener("beforeinput", check);
  }, [field]);
}
