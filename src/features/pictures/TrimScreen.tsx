import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CropZoom, fitContainer, type CropZoomRefType } from "react-native-zoom-toolkit";

import { space } from "@/constants/theme";
import { PageFrame } from "@/src/components/PageFrame";
import { StoredPicture } from "@/src/components/pictures/StoredPicture";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { TileButton } from "@/src/components/ui/TileButton";
import type { Extent, Trim } from "@/src/domain/pictureTrim";

import { CropFrame } from "./components/CropFrame";
import { GestureArea } from "./components/GestureArea";

type Props = { name: string; title: string; onDone: (trim: Trim | null) => void };

const MOST_ZOOM = 6;
const ZOOM_STEP = 1.4;

/** The frame stays still, and the picture is moved and pinched behind it. */
export function TrimScreen({ name, title, onDone }: Props) {
  const cropper = useRef<CropZoomRefType>(null);
  const [size, setSize] = useState<Extent>();
  const [quarterTurns, setQuarterTurns] = useState(0);
  const [isSquare, setIsSquare] = useState(false);
  const isOnItsSide = quarterTurns % 2 === 1;
  const turned = size && isOnItsSide ? { width: size.height, height: size.width } : size;

  const zoomBy = (factor: number) => {
    const state = cropper.current?.getState();
    if (!state) return;
    const [translateX, translateY] = [state.translateX * factor, state.translateY * factor];
    const zoomed = { ...state, translateX, translateY, scale: state.scale * factor };
    cropper.current?.setTransformState(zoomed, false);
  };

  const finish = () => {
    if (!cropper.current || !turned) return onDone(null);
    const { scale } = cropper.current.getState();
    const isUntouched = quarterTurns === 0 && !isSquare && scale === 1;
    const { originX, originY, width, height } = cropper.current.crop().crop;
    const frame = {
      x: originX / turned.width,
      y: originY / turned.height,
      width: width / turned.width,
      height: height / turned.height,
    };
    onDone(isUntouched ? null : { quarterTurns, frame });
  };

  const renderCropper = (area: Extent) => {
    if (!turned) return <StoredPicture name={name} label={title} whole onLoad={setSize} />;
    const ratio = turned.width / turned.height;
    const room = { width: area.width - 2 * space.lg, height: area.height - 2 * space.lg };
    const frame = fitContainer(isSquare ? 1 : ratio, room);
    // The cropper is given the picture already turned, so its frame can turn with it.
    const turn = {
      width: isOnItsSide ? (`${100 / ratio}%` as const) : ("100%" as const),
      height: isOnItsSide ? (`${100 * ratio}%` as const) : ("100%" as const),
      transform: [{ rotate: `${quarterTurns * 90}deg` }],
    };
    return (
      <CropZoom
        key={`${quarterTurns} ${frame.width} ${frame.height}`}
        ref={cropper}
        cropSize={frame}
        resolution={turned}
        maxScale={MOST_ZOOM}
        panMode="clamp"
        scaleMode="clamp"
        OverlayComponent={() => <CropFrame area={area} frame={frame} />}
      >
        <View style={styles.centre}>
          <View style={turn}>
            <StoredPicture name={name} label={title} whole />
          </View>
        </View>
      </CropZoom>
    );
  };

  return (
    <PageFrame
      fixed
      header={{ title: "Turn and trim", subtitle: "Move your wish into the frame" }}
      footer={
        <>
          <ButtonRow>
            <TileButton
              label="Turn"
              icon="rotate-right"
              onPress={() => setQuarterTurns((quarterTurns + 1) % 4)}
            />
            <TileButton
              label={isSquare ? "Whole" : "Square"}
              icon={isSquare ? "fit-to-screen-outline" : "crop-square"}
              onPress={() => setIsSquare(!isSquare)}
            />
            <TileButton
              label="Zoom out"
              icon="magnify-minus-outline"
              onPress={() => zoomBy(1 / ZOOM_STEP)}
            />
            <TileButton
              label="Zoom in"
              icon="magnify-plus-outline"
              onPress={() => zoomBy(ZOOM_STEP)}
            />
          </ButtonRow>
          <ActionButton label="Done" icon="check" onPress={finish} />
        </>
      }
    >
      <GestureArea>{renderCropper}</GestureArea>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: "center", justifyContent: "center" },
});
