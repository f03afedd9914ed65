import type { StaticScreenProps } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { PageFrame } from "@/src/components/PageFrame";
import type { Album } from "@/src/components/pictures/album";
import { WishPicture } from "@/src/components/pictures/WishPicture";
import { InkText } from "@/src/components/ui/InkText";
import { RoundButton } from "@/src/components/ui/RoundButton";

import { GestureArea } from "./components/GestureArea";

export function PictureViewerScreen({ route }: StaticScreenProps<Album>) {
  const { wishes, start } = route.params;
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
              disabled={index === 0}
              onPress={() => show(index - 1)}
            />
            <InkText ink="muted">{`${index + 1} of ${wishes.length}`}</InkText>
            <RoundButton
              label="Next wish"
              icon="arrow-right"
              disabled={index === wishes.length - 1}
              onPress={() => show(index + 1)}
            />
          </View>
        )
      }
    >
      <GestureArea>
        {({ width, height }) => (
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
                <WishPicture wish={wish} width={width} height={height} whole bare />
              </View>
            )}
          />
        )}
      </GestureArea>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
