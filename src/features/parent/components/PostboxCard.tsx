import { PostboxAvatar } from "@/src/components/PostboxAvatar";
import { useStatusLook } from "@/src/components/postboxStatus";
import { OptionCard } from "@/src/components/ui/OptionCard";
import type { Postbox } from "@/src/domain/records";
import { countInWords } from "@/src/domain/text";
import { lettersOf, useFamily } from "@/src/store/familyStore";

export function PostboxCard({ postbox, onPress }: { postbox: Postbox; onPress: () => void }) {
  const { label, tone } = useStatusLook(postbox.id);
  const letterCount = useFamily((family) => lettersOf(family, postbox.id).length);
  return (
    <OptionCard
      title={postbox.nickname}
      detail={`${label} · ${countInWords(letterCount, "letter")} kept`}
      tone={tone}
      picture={<PostboxAvatar postbox={postbox} />}
      onPress={onPress}
    />
  );
}
