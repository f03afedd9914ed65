import scenes from "@/assets/art/scenes.json";
import { ChildPage } from "@/src/components/ChildPage";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { Artwork } from "@/src/components/ui/Artwork";
import { Spotlight } from "@/src/components/ui/Spotlight";
import type { Postbox } from "@/src/domain/records";
import { SEAL_FIRST_MESSAGE } from "@/src/store/actions/doorActions";

type Props = { postbox: Postbox; title: string; onWrite: () => void };

/** What a locked tab shows. */
export function SealFirstScreen({ postbox, title, onWrite }: Props) {
  return (
    <ChildPage postbox={postbox} title={title} aboveTabs>
      <Spotlight
        picture={<Artwork source={scenes.locked} width={110} />}
        title={SEAL_FIRST_MESSAGE}
      >
        <ActionButton label="Write to Santa" icon="pencil-outline" onPress={onWrite} />
      </Spotlight>
    </ChildPage>
  );
}
