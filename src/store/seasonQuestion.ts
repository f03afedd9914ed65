/** Asks a parent before the next Christmas starts, saying what it will clear. */
import { joinNames } from "@/src/domain/text";

import { showDialog } from "./dialogStore";
import { planNextChristmas, startNextChristmas } from "./seasonActions";
import { showToast } from "./toastStore";

/** `keepDraftOf` is the postbox whose draft is under Review. */
export async function askToStartChristmas(keepDraftOf?: string) {
  const plan = await planNextChristmas(keepDraftOf);
  const { from, season, isEarly, losingWords, canEmptyLists } = plan;
  const nicknames = losingWords.map(({ nickname }) => nickname);
  const paragraphs = [
    isEarly &&
      `Christmas ${from} is not over yet. Letters sealed from now on would be kept under ${season}.`,
    "Every postbox opens for a new letter and a new Advent calendar. Wishes and sealed letters stay.",
    keepDraftOf !== undefined && "This letter stays as it is, ready to seal.",
    nicknames.length > 0 && `What ${joinNames(nicknames)} wrote but did not seal will be cleared.`,
    canEmptyLists && "Empty lists keep only the wishes that no sealed letter holds.",
  ];
  const isDestructive = isEarly || nicknames.length > 0;
  const choice = await showDialog({
    title: `Start Christmas ${season}?`,
    message: paragraphs.filter(Boolean).join("\n\n"),
    choices: [
      { label: `Start ${season}`, isDestructive, emptiesLists: false },
      ...(canEmptyLists
        ? [{ label: "Start with empty lists", isDestructive: true, emptiesLists: true }]
        : []),
    ],
    dismissLabel: "Cancel",
  });
  if (choice && (await startNextChristmas(plan, choice)))
    showToast(`Christmas ${season} has started`);
}
