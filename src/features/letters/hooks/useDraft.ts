import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { EMPTY_DRAFT, withTyping } from "@/src/domain/letters/draftEdits";
import { followingList } from "@/src/domain/letters/following";
import type { Draft, Postbox } from "@/src/domain/records";
import { onLosingFocus } from "@/src/services/appStateService";
import { saveDraft } from "@/src/store/actions/letterActions";
import { openedContents, useFamily } from "@/src/store/familyStore";
import { attempt } from "@/src/store/ui/toastStore";

const AUTOSAVE_MS = 2_000;

/** The list as it was when this screen last showed, so that a star does not redraw the letter. */
function useWishesLastSeen(postboxId: string) {
  const isFocused = useIsFocused();
  const [seen, setSeen] = useState(() => openedContents(postboxId).wishes);
  const wishes = useFamily((family) => (isFocused && family.contents[postboxId]?.wishes) || seen);
  if (wishes !== seen) setSeen(wishes);
  return wishes;
}

/** The letter as typed. It reaches the store every 2 s, and whenever the editor is left. */
export function useDraft(postbox: Postbox, saved: Draft | null) {
  const postboxId = postbox.id;
  const wishes = useWishesLastSeen(postboxId);
  const [typed, setTyped] = useState<Draft>();
  const unsaved = useRef<Draft>(null);
  const draft = typed ?? followingList(saved ?? EMPTY_DRAFT, postbox, wishes);

  const store = useCallback(() => {
    if (unsaved.current) saveDraft(postboxId, unsaved.current.body, unsaved.current.appWords);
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

  const write = (next: Draft) => {
    unsaved.current = next;
    setTyped(next);
  };
  return {
    draft,
    wishes,
    write,
    type: (body: string) => write(withTyping(unsaved.current ?? draft, body)),
    save: () => void attempt(store),
  };
}
