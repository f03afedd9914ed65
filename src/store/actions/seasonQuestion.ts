/** What a parent is asked before the next Christmas starts, and told after going back from it. */
import { joinNames } from "@/src/domain/text";
import { onLeavingApp } from "@/src/services/appStateService";

import { returnToComingChristmas } from "./earlyStartActions";
import { planNextChristmas, startNextChristmas } from "./seasonActions";
import { dismissDialog, showDialog } from "../ui/dialogStore";
import { showToast } from "../ui/toastStore";

/** `keepDraftOf` is the postbox whose draft is under Review. */
export async function askToStartChristmas(keepDraftOf?: string) {
  const plan = await planNextChristmas(keepDraftOf);
  if (!plan) return;
  const { from, season, isEarly, losingWords, canFreshenLists } = plan;
  const nicknames = losingWords.map(({ nickname }) => nickname);

  const paragraphs = [
    isEarly &&
      `Christmas ${from} is not over yet. New letters would go under ${season}. You can go back until it is.`,
    canFreshenLists
      ? `Letters and Advent doors start afresh. With fresh lists too, ${isEarly ? "sealed" : "last year's"} wishes stay in their letters.`
      : "Letters and Advent doors start afresh. Wishes and sealed letters stay.",
    keepDraftOf !== undefined && "This letter stays.",
    nicknames.length > 0 && `What ${joinNames(nicknames)} wrote but did not seal will be cleared.`,
  ];
  const choices = [
    ...(canFreshenLists ? [{ label: "Start fresh lists", freshensLists: true }] : []),
    { label: `Start ${season}`, freshensLists: false },
  ];
  // Whoever picks the device up next may be a child.
  const stopWatching = onLeavingApp(dismissDialog);
  const choice = await showDialog({
    title: `Start Christmas ${season}?`,
    message: paragraphs.filter(Boolean).join("\n\n"),
    choices,
    advisesFirstChoice: !isEarly,
    dismissLabel: "Cancel",
  }).finally(stopWatching);
  if (choice && (await startNextChristmas(plan, choice)))
    showToast(`Christmas ${season} has started`);
}

export async function goBackToComingChristmas() {
  const outcome = await returnToComingChristmas();
  if (!outcome) return;
  const title = `It is Christmas ${outcome.season} again`;
  const nicknames = outcome.mustSealAgain.map(({ nickname }) => nickname);
  if (nicknames.length === 0) return showToast(title);
  const message = `${joinNames(nicknames)} must seal again for Christmas ${outcome.season}. Every sealed letter is kept.`;
  void showDialog({ title, message, choices: [], dismissLabel: "OK" });
}
