import { useNavigation } from "@react-navigation/native";

import { ActionButton } from "@/src/components/ui/ActionButton";
import { Notice } from "@/src/components/ui/Notice";
import { withComposedLetter } from "@/src/domain/letterComposer";
import type { Wish } from "@/src/domain/records";
import { isUnnamedPhoto } from "@/src/domain/wishTitles";
import { saveDraft } from "@/src/store/actions/letterActions";
import { attempt } from "@/src/store/ui/toastStore";

type Props = {
  postboxId: string;
  draft: string;
  wishes: Wish[];
  /** Why the letter cannot be sealed, if it cannot. */
  problem: string | undefined;
  isEmpty: boolean;
};

/** What to do before sealing, each with the way to do it. */
export function ReviewAdvice({ postboxId, draft, wishes, problem, isEmpty }: Props) {
  const navigation = useNavigation();
  const [unnamed, ...moreUnnamed] = wishes.filter(isUnnamedPhoto);

  if (problem !== undefined) {
    const compose = () => saveDraft(postboxId, withComposedLetter(draft, wishes));
    return (
      <Notice message={problem}>
        {isEmpty && (
          <ActionButton label="Write it for me" icon="auto-fix" onPress={() => attempt(compose)} />
        )}
        <ActionButton
          label="Back to my letter"
          icon="pencil-outline"
          outlined
          onPress={() => navigation.goBack()}
        />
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
          onPress={() => navigation.navigate("NamePhotos", { postboxId })}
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
