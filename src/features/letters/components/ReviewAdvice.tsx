import { useNavigation } from "@react-navigation/native";

import { ActionButton } from "@/src/components/ui/ActionButton";
import { Notice } from "@/src/components/ui/Notice";
import { withComposedLetter } from "@/src/domain/letters/composer";
import { namesNoLongerListed } from "@/src/domain/letters/following";
import { PHOTO_NAME, quoted } from "@/src/domain/letters/wording";
import type { Draft, Postbox, Wish } from "@/src/domain/records";
import { joinWithAnd } from "@/src/domain/text";
import { isUnnamedPhoto } from "@/src/domain/wishTitles";
import { saveDraft } from "@/src/store/actions/letterActions";
import { useToday } from "@/src/store/todayStore";
import { attempt } from "@/src/store/ui/toastStore";

type Props = {
  postbox: Postbox;
  draft: Draft;
  wishes: Wish[];
  /** Why the letter cannot be sealed, if it cannot. */
  problem: string | undefined;
  isEmpty: boolean;
};

/** What to do before sealing, each with the way to do it. */
export function ReviewAdvice({ postbox, draft, wishes, problem, isEmpty }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const gone = namesNoLongerListed(draft, wishes);
  const [unnamed, ...moreUnnamed] = wishes.filter(isUnnamedPhoto);

  const backToLetter = (
    <ActionButton
      label="Back to my letter"
      icon="pencil-outline"
      outlined
      onPress={() => navigation.goBack()}
    />
  );

  if (problem !== undefined) {
    const compose = () => {
      const { body, appWords } = withComposedLetter(draft, postbox, wishes, today).draft;
      saveDraft(postbox.id, body, appWords);
    };
    return (
      <Notice message={problem}>
        {isEmpty && (
          <ActionButton label="Write it for me" icon="auto-fix" onPress={() => attempt(compose)} />
        )}
        {backToLetter}
      </Notice>
    );
  }
  if (gone.length > 0) {
    const names = joinWithAnd(
      gone.map((name) => (name === PHOTO_NAME ? "a picture" : quoted(name))),
    );
    const message = `Your letter still mentions ${names}, which ${gone.length > 1 ? "are" : "is"} not on your list any more.`;
    return (
      <Notice tone="gold" icon="gift-outline" message={message}>
        {backToLetter}
      </Notice>
    );
  }
  if (unnamed) {
    const message =
      moreUnnamed.length > 0
        ? `${moreUnnamed.length + 1} photos still have names like “${unnamed.title}”. A grown-up can name them, or seal them as they are.`
        : `A photo is still called “${unnamed.title}”. A grown-up can name it, or seal it as it is.`;
    return (
      <Notice tone="gold" icon="image-outline" message={message}>
        <ActionButton
          label="Name the photos"
          icon="pencil-outline"
          outlined
          onPress={() => navigation.navigate("NamePhotos", { postboxId: postbox.id })}
        />
      </Notice>
    );
  }
  return (
    <Notice
      tone="primary"
      icon="shield-account-outline"
      message="Read it with a grown-up, then seal it together."
    />
  );
}
