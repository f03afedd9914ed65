import { Image } from "expo-image";
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { CropZoom, fitContainer, type CropZoomRefType } from "react-native-zoom-toolkit";

import { palettes, size as sizes, space, tinted } from "@/constants/theme";
import * as geometry from "@/src/domain/pictureFraming";
import type { Extent, Frame } from "@/src/domain/pictureTrim";

import { CropFrame } from "./CropFrame";
import type { Page } from "../hooks/useOriginal";

export type CropperHandle = {
  /** Where fingers have moved the picture to. */
  read: () => geometry.Framing;
  /** For a change of zoom. A turn or a shape needs a new cropper. */
  show: (framing: geometry.Framing) => void;
};

type Props = {
  ref: Ref<CropperHandle>;
  page: Page;
  area: Extent;
  framing: geometry.Framing;
  /** The parts that are wishes already. */
  taken: Frame[];
  onMoved: () => void;
};

const inset = (length: number) => Math.max(length - 2 * space.xl, sizes.touch);

const percent = (fraction: number) => `${fraction * 100}%` as const;

const placed = ({ x, y, width, height }: Frame) => ({
  left: percent(x),
  top: percent(y),
  width: percent(width),
  height: percent(height),
});

/** The frame stays still, and the picture is moved and pinched behind it. */
export function Cropper({ ref, page: { bitmap, size }, area, framing, taken, onMoved }: Props) {
  const cropZoom = useRef<CropZoomRefType>(null);
  const { quarterTurns } = framing;
  const seen = geometry.turnedExtent(size, quarterTurns);
  const framed = geometry.framedExtent({ ...framing, zoom: 1 }, size);
  const room = { width: inset(area.width), height: inset(area.height) };
  const frame = fitContainer(framed.width / framed.height, room);

  const show = (shown: geometry.Framing) => {
    const { x, y } = geometry.shiftOf(shown, size, frame.width);
    const moved = { translateX: x, translateY: y, scale: shown.zoom };
    cropZoom.current?.setTransformState({ ...moved, rotate: 0, rotateX: 0, rotateY: 0 }, false);
  };
  const read = () => {
    if (!cropZoom.current) return framing;
    const { translateX: x, translateY: y, scale: zoom } = cropZoom.current.getState();
    return geometry.withShift({ ...framing, zoom }, size, frame.width, { x, y });
  };
  useImperativeHandle(ref, () => ({ read, show }));
  const showStart = useEffectEvent(() => show(framing));
  useLayoutEffect(() => showStart(), []);

  // The library is given the picture already turned, since its own turn forgets what was framed.
  const turn = {
    width: percent(size.width / seen.width),
    height: percent(size.height / seen.height),
    transform: [{ rotate: `${quarterTurns * 90}deg` }],
  };
  return (
    <CropZoom
      ref={cropZoom}
      cropSize={frame}
      resolution={seen}
      maxScale={geometry.MOST_ZOOM}
      panMode="clamp"
      scaleMode="clamp"
      onGestureEnd={onMoved}
      OverlayComponent={() => <CropFrame area={area} frame={frame} />}
    >
      <View style={styles.centre}>
        <View style={turn}>
          <Image
            source={bitmap}
            cachePolicy="none"
            contentFit="fill"
            allowDownscaling={false}
            draggable={false}
            accessible
            accessibilityLabel="The picture to trim"
            style={styles.picture}
          />
          {taken.map((part, index) => (
            <View key={index} style={[styles.taken, placed(part)]} />
          ))}
        </View>
      </View>
    </CropZoom>
  );
}

// Most pages are white, whatever the theme.
const { pine } = palettes.light;

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: "center", justifyContent: "center" },
  picture: { width: "100%", height: "100%" },
  taken: {
    position: "absolute",
    borderWidth: 1.5,
    borderColor: pine,
    backgroundColor: tinted(pine),
  },
});
