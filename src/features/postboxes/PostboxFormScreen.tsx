import type { StaticScreenProps } from "@react-navigation/native";

import avatars from "@/assets/art/avatars.json";
import { PageFrame } from "@/src/components/PageFrame";
import { PictureWorkStatus } from "@/src/components/pictures/PictureWorkStatus";
import { PostboxAvatar } from "@/src/components/PostboxAvatar";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { ArtChoices } from "@/src/components/ui/ArtChoices";
import { ButtonRow, rowStyles } from "@/src/components/ui/ButtonRow";
import { FormField } from "@/src/components/ui/FormField";
import { Panel } from "@/src/components/ui/Panel";
import { AVATAR_IDS, AVATARS } from "@/src/domain/avatars";
import { usePostbox } from "@/src/hooks/usePostbox";

import { usePostboxForm } from "./hooks/usePostboxForm";

type Props = StaticScreenProps<{
  postboxId?: string;
  isSetupStep?: boolean;
  startWith?: "interruptedPick";
}>;

export function PostboxFormScreen({ route: { params } }: Props) {
  const postbox = usePostbox(params.postboxId);
  const { fields, work, ...form } = usePostboxForm(postbox, params.startWith === "interruptedPick");
  return (
    <PageFrame
      header={{
        title: postbox ? "Edit Postbox" : "Create Postbox",
        subtitle: params.isSetupStep ? "STEP 2 OF 2" : "Parent Mode",
      }}
      footer={<ActionButton label="Save" icon="check" disabled={work.isBusy} onPress={form.save} />}
    >
      <FormField
        label="Nickname"
        placeholder="Your child's nickname"
        value={fields.nickname}
        problem={form.problem}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={form.typeNickname}
      />
      <Panel title="Picture">
        <ButtonRow>
          <PostboxAvatar postbox={fields} side={72} />
          <ActionButton
            label="Choose a picture"
            icon="image-outline"
            outlined
            disabled={work.isBusy}
            onPress={form.chooseFromLibrary}
            style={rowStyles.grow}
          />
        </ButtonRow>
        <PictureWorkStatus work={work} alternative="Or choose a festive avatar below." />
        <ArtChoices
          label="Festive avatars"
          ids={AVATAR_IDS}
          names={AVATARS}
          art={avatars}
          chosen={fields.photoPath ? undefined : fields.avatarId}
          onChoose={form.chooseAvatar}
        />
      </Panel>
    </PageFrame>
  );
}
