import type { StaticScreenProps } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { PageFrame } from "@/src/components/PageFrame";
import { usePictureShapes } from "@/src/components/pictures/pictureShapes";
import { WishPicture } from "@/src/components/pictures/WishPicture";
import { InkText } from "@/src/components/ui/InkText";
import { MeasuredArea } from "@/src/components/ui/MeasuredArea";
import { RoundButton } from "@/src/components/ui/RoundButton";
import type { WishSource } from "@/src/components/wishes/wishSource";
import { fittedIn, type Extent } from "@/src/domain/pictureTrim";
import type { FrozenWish } from "@/src/domain/records";
import { useFamily } from "@/src/store/familyStore";

/** `place` is the wish's place in its whole list. */
type Target = WishSource & { place: number };

/** The wishes that have a picture, and which of them to open at. */
function albumOf(target: Target) {
  const { contents, letters } = useFamily.getState();
  const all =
    ("letterKey" in target
      ? letters[target.letterKey]?.wishSnapshot
      : contents[target.postboxId]?.wishes) ?? [];
  const pictured = (wishes: FrozenWish[]) =>
    wishes.filter(({ picturePath }) => picturePath !== null);
  return { wishes: pictured(all), start: pictured(all.slice(0, target.place)).length };
}

/** No larger than the picture itself, since the gallery stops a drag at this view's edges. */
function FittedPicture({ wish, area }: { wish: FrozenWish; area: Extent }) {
  const shape = usePictureShapes((known) => known[wish.picturePath ?? ""]);
  return <WishPicture wish={wish} {...fittedIn(area, shape)} whole bare />;
}

export function PictureViewerScreen({ route }: StaticScreenProps<Target>) {
  const [{ wishes, start }] = useState(() => albumOf(route.params));
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(start);
  const show = (next: number) => {
    gallery.current?.setIndex(next);
    setIndex(next);
  };

  return (
    <PageFrame
      fixed
      header={{ title: wishes[index]?.title ?? "" }}
      footer={
        wishes.length > 1 && (
          <View style={styles.steps}>
            <RoundButton
              label="Previous wish"
              icon="arrow-left"
              repeats
              disabled={index === 0}
              onPress={() => show(index - 1)}
            />
            <InkText ink="muted">{`${index + 1} of ${wishes.length}`}</InkText>
            <RoundButton
              label="Next wish"
              icon="arrow-right"
              repeats
              disabled={index === wishes.length - 1}
              onPress={() => show(index + 1)}
            />
          </View>
        )
      }
    >
      <MeasuredArea>
        {(area) => (
          <Gallery
            ref={gallery}
            data={wishes}
            initialIndex={start}
            windowSize={3}
            maxScale={4}
            tapOnEdgeToItem={false}
            onIndexChange={setIndex}
            renderItem={(wish, position) => (
              <View aria-hidden={position !== index}>
                <FittedPicture wish={wish} area={area} />
              </View>
            )}
          />
        )}
      </MeasuredArea>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
