import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useRef } from "react";

import { speak } from "@/src/services/speechService";

/**
 * Has a screen reader say `words` once, when their screen is the one in front. Words that replace
 * others wait until they have stood for `restMs`.
 */
export function useSpeech(words: string | undefined, restMs = 0) {
  // There is none above the navigator, where toasts are.
  const screen = useContext(NavigationContext);
  const lastSaid = useRef<string>(undefined);

  useEffect(() => {
    const say = () => {
      if (words === lastSaid.current || screen?.isFocused() === false) return;
      lastSaid.current = words;
      if (words) speak(words);
    };
    const waits = restMs > 0 && lastSaid.current !== undefined;
    const timer = waits ? setTimeout(say, restMs) : undefined;
    if (!waits) say();
    const stopListening = screen?.addListener("focus", say);
    return () => {
      clearTimeout(timer);
      stopListening?.();
    };
  }, [words, restMs, screen]);
}
