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
import { usePostboxPart } from "@/src/hooks/usePostbox";
import { attempt } from "@/src/store/toastStore";
import { requireRoomForWish } from "@/src/store/wishActions";

import { ArrangeableWishes } from "./components/ArrangeableWishes";
import { WishReading } from "./components/WishReading";

export function WishListScreen({ postbox }: { postbox: Postbox }) {
  const navigation = useNavigation();
  const postboxId = postbox.id;
  const wishes = usePostboxPart(postboxId, "wishes");
  const page = { postbox, title: "My wishes", aboveTabs: true };

  if (!wishes) return <ChildPage {...page} />;
  if (postbox.status === "sealed") {
    return (
      <ChildPage {...page} fixed>
        <WishReading wishes={wishes} above={<SealedNotice />} />
      </ChildPage>
    );
  }

  const startWish = (startWith?: PictureSource) =>
    attempt(() => {
      requireRoomForWish(postboxId);
      navigation.navigate("WishEditor", { postboxId, wishId: null, startWith });
    });

  return (
    <ChildPage
      {...page}
      fixed={wishes.length > 0}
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
      {wishes.length > 0 ? (
        <ArrangeableWishes wishes={wishes} />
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
