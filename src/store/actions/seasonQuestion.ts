/** Asks a parent before the next Christmas starts, saying what it will clear. */
import { joinNames } from "@/src/domain/text";

import { askForParent, isParentModeOpen } from "../parentGate";
import { planNextChristmas, startNextChristmas } from "./seasonActions";
import { showDialog } from "../ui/dialogStore";
import { showToast } from "../ui/toastStore";

/** `keepDraftOf` is the postbox whose draft is under Review. */
export async function askToStartChristmas(keepDraftOf?: string) {
  const plan = await planNextChristmas(keepDraftOf);
  const { from, season, isEarly, losingWords, canEmptyLists } = plan;
  const nicknames = losingWords.map(({ nickname }) => nickname);
  // On a child's screen, the child would otherwise be the only one to see that warning.
  const needsWitness = nicknames.length > 0 && !isParentModeOpen();
  if (needsWitness && !(await askForParent(`See what Christmas ${season} will clear`))) return;

  const paragraphs = [
    isEarly && `Christmas ${from} is not over yet. New letters would go under ${season}.`,
    "Letters and Advent doors start afresh. Wishes and sealed letters stay.",
    keepDraftOf !== undefined && "This letter stays too.",
    nicknames.length > 0 && `What ${joinNames(nicknames)} wrote but did not seal will be cleared.`,
    canEmptyLists && "Empty lists keep any unsealed wishes.",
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
