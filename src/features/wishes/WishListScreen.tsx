import { useNavigation } from "@react-navigation/native";

import scenes from "@/assets/art/scenes.json";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { Artwork } from "@/src/components/ui/Artwork";
import { ButtonRow, rowStyles } from "@/src/components/ui/ButtonRow";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { Spotlight } from "@/src/components/ui/Spotlight";
import type { Postbox } from "@/src/domain/records";
import { PICTURE_SOURCES, type PictureSource } from "@/src/features/pictures/pictureSources";
import { ChildPage } from "@/src/features/postboxes/components/ChildPage";
import { SealedNotice } from "@/src/features/postboxes/components/SealedNotice";
import { usePostboxPart, useWishIds } from "@/src/hooks/usePostbox";
import { attempt } from "@/src/store/toastStore";
import { requireRoomForWish } from "@/src/store/wishActions";

import { ArrangeableWishes } from "./components/ArrangeableWishes";
import { WishReading } from "./components/WishReading";

const PAGE = { title: "My wishes", aboveTabs: true };

export function WishListScreen({ postbox }: { postbox: Postbox }) {
  return postbox.status === "sealed" ? (
    <SealedList postbox={postbox} />
  ) : (
    <OpenList postbox={postbox} />
  );
}

function SealedList({ postbox }: { postbox: Postbox }) {
  const wishes = usePostboxPart(postbox.id, "wishes");
  return (
    <ChildPage {...PAGE} postbox={postbox} fixed>
      {wishes && <WishReading wishes={wishes} above={[<SealedNotice key="notice" />]} />}
    </ChildPage>
  );
}

function OpenList({ postbox }: { postbox: Postbox }) {
  const navigation = useNavigation();
  const postboxId = postbox.id;
  const wishIds = useWishIds(postboxId);
  if (!wishIds) return <ChildPage {...PAGE} postbox={postbox} fixed />;

  const startWish = (startWith?: PictureSource) =>
    attempt(() => {
      requireRoomForWish(postboxId);
      navigation.navigate("WishEditor", { postboxId, wishId: null, startWith });
    });

  return (
    <ChildPage
      {...PAGE}
      postbox={postbox}
      fixed={wishIds.length > 0}
      footer={
        <ButtonRow>
          <ActionButton
            label="Add a wish"
            icon="plus"
            onPress={() => startWish()}
            style={rowStyles.grow}
          />
          <ButtonRow>
            {PICTURE_SOURCES.map(({ source, icon, tone, startLabel }) => (
              <RoundButton
                key={source}
                label={startLabel}
                ink={tone}
                icon={icon}
                onPress={() => startWish(source)}
              />
            ))}
          </ButtonRow>
        </ButtonRow>
      }
    >
      {wishIds.length > 0 ? (
        <ArrangeableWishes postboxId={postboxId} wishIds={wishIds} />
      ) : (
        <Spotlight
          picture={<Artwork source={scenes.wishes} width={120} />}
          title="What would you love this Christmas?"
          hint="Write it, or start with a picture, a photo or a toy."
        />
      )}
    </ChildPage>
  );
}
