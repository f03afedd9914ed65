import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { onLosingFocus } from "@/src/services/appStateService";
import { saveDraft } from "@/src/store/letterActions";
import { attempt } from "@/src/store/toastStore";

const AUTOSAVE_MS = 2_000;

/** The letter as typed. It reaches the store every 2 s, and whenever the editor is left. */
export function useDraft(postboxId: string, saved: string) {
  const [typed, setTyped] = useState<string>();
  const unsaved = useRef<string | null>(null);

  const save = useCallback(() => {
    const body = unsaved.current;
    unsaved.current = null;
    if (body === null) return;
    void attempt(() => {
      saveDraft(postboxId, body);
      // From here the store has the text, and Review may add to it.
      setTyped(undefined);
    });
  }, [postboxId]);

  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(save, AUTOSAVE_MS);
      const stopWatching = onLosingFocus(save);
      return () => {
        clearInterval(timer);
        stopWatching();
        save();
      };
    }, [save]),
  );

  const write = (body: string) => {
    unsaved.current = body;
    setTyped(body);
  };
  return { text: typed ?? saved, write, save };
}
