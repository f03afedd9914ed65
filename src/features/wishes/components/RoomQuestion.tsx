import scenes from "@/assets/art/scenes.json";
import { ChildPage } from "@/src/components/ChildPage";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { Artwork } from "@/src/components/ui/Artwork";
import { Spotlight } from "@/src/components/ui/Spotlight";
import { MAX_WISHES } from "@/src/domain/limits";
import type { Postbox } from "@/src/domain/records";
import { countInWords } from "@/src/domain/text";

type Props = { postbox: Postbox; chosen: number; room: number; onAdd: () => void };

// Not a dialog: iOS is still closing the picker, and will not show a modal meanwhile.
export function RoomQuestion({ postbox, chosen, room, onAdd }: Props) {
  const label = room === 1 ? "Add the first" : `Add the first ${room}`;
  return (
    <ChildPage
      postbox={postbox}
      title="New wishes"
      footer={<ActionButton label={label} icon="plus" onPress={onAdd} />}
    >
      <Spotlight
        picture={<Artwork source={scenes.wishes} width={120} />}
        title={`There is room for ${countInWords(room, "more wish", "more wishes")}`}
        hint={`A list holds ${MAX_WISHES} wishes, and you chose ${chosen} pictures.`}
      />
    </ChildPage>
  );
}
