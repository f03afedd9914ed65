import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import scenes from "@/assets/art/scenes.json";
import { ChildPage } from "@/src/components/ChildPage";
import { BatchProgress } from "@/src/components/pictures/BatchProgress";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { Artwork } from "@/src/components/ui/Artwork";
import { ButtonRow, rowStyles } from "@/src/components/ui/ButtonRow";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { Spotlight } from "@/src/components/ui/Spotlight";
import type { Postbox } from "@/src/domain/records";
import { useWishIds } from "@/src/hooks/usePostbox";
import { requireRoomForWish } from "@/src/store/actions/wishActions";
import { useNextWishToTrim } from "@/src/store/pictures/longScreenshots";
import { useIsAddingPhotos } from "@/src/store/pictures/photoBatchStore";
import { attempt } from "@/src/store/ui/toastStore";

import { PICTURE_SOURCES, type PictureSource } from "../pictureSources";
import { ArrangeableWishes } from "./ArrangeableWishes";

const PAGE = { title: "My wishes", aboveTabs: true };

export function OpenWishList({ postbox }: { postbox: Postbox }) {
  const navigation = useNavigation();
  const postboxId = postbox.id;
  const wishIds = useWishIds(postboxId);
  const isAddingPhotos = useIsAddingPhotos(postboxId);
  const wishToTrim = useNextWishToTrim(postboxId);
  useFocusEffect(
    useCallback(() => {
      if (!wishToTrim || isAddingPhotos) return;
      navigation.navigate("WishEditor", {
        postboxId,
        wishId: wishToTrim,
        startWith: "longScreenshot",
      });
    }, [navigation, postboxId, wishToTrim, isAddingPhotos]),
  );
  if (!wishIds) return <ChildPage {...PAGE} postbox={postbox} fixed />;

  // The list is readied while the first photo is decoded, so that its card shows at once.
  const hasList = wishIds.length > 0 || isAddingPhotos;

  const startWish = (startWith?: PictureSource) =>
    attempt(() => {
      requireRoomForWish(postboxId);
      navigation.navigate("WishEditor", { postboxId, wishId: null, startWith });
    });

  return (
    <ChildPage
      {...PAGE}
      postbox={postbox}
      fixed={hasList}
      footer={
        <>
          <BatchProgress postboxId={postboxId} />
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
                  disabled={source === "library" && isAddingPhotos}
                  onPress={() => startWish(source)}
                />
              ))}
            </ButtonRow>
          </ButtonRow>
        </>
      }
    >
      {hasList ? (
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
