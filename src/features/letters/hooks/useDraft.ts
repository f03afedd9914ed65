import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { onLosingFocus } from "@/src/services/appStateService";
import { saveDraft } from "@/src/store/actions/letterActions";
import { attempt } from "@/src/store/ui/toastStore";

const AUTOSAVE_MS = 2_000;

/** The letter as typed. It reaches the store every 2 s, and whenever the editor is left. */
export function useDraft(postboxId: string, saved: string) {
  const [typed, setTyped] = useState<string>();
  const unsaved = useRef<string | null>(null);

  const store = useCallback(() => {
    if (unsaved.current !== null) saveDraft(postboxId, unsaved.current);
    unsaved.current = null;
  }, [postboxId]);

  useFocusEffect(
    useCallback(() => {
      const save = () => void attempt(store);
      const timer = setInterval(save, AUTOSAVE_MS);
      const stopWatching = onLosingFocus(save);
      return () => {
        clearInterval(timer);
        stopWatching();
        // Review may add to the stored text. Showing that any sooner would end a dictation on iOS.
        void attempt(() => {
          store();
          setTyped(undefined);
        });
      };
    }, [store]),
  );

  const write = (body: string) => {
    unsaved.current = body;
    setTyped(body);
  };
  return { text: typed ?? saved, write, save: () => void attempt(store) };
}
