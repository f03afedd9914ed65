import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { PageFrame } from "@/src/components/PageFrame";
import { WishPicture } from "@/src/components/pictures/WishPicture";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { ButtonRow, rowStyles } from "@/src/components/ui/ButtonRow";
import { InkText } from "@/src/components/ui/InkText";
import { MeasuredArea } from "@/src/components/ui/MeasuredArea";
import { Notice } from "@/src/components/ui/Notice";
import { usePalette } from "@/src/components/ui/themed";
import { TileButton } from "@/src/components/ui/TileButton";
import { withShape, withTurn, withZoom, type Framing } from "@/src/domain/pictureFraming";
import { countInWords } from "@/src/domain/text";
import type { PictureWork } from "@/src/hooks/usePictureWork";

import { BlurOffer } from "./components/BlurOffer";
import { Cropper, type CropperHandle } from "./components/Cropper";
import { ShapeChoices } from "./components/ShapeChoices";
import type { Cut } from "./hooks/useCutting";
import type { Page } from "./hooks/useOriginal";

type Cutter = (page: Page, framing: Framing) => void;

type Props = {
  page: Page;
  cuts: Cut[];
  work: PictureWork;
  wouldBlur: (page: Page, framing: Framing) => boolean;
  onDone: Cutter;
  onCutAnother: Cutter;
  onPickOriginal: (framing: Framing) => void;
};

const ZOOM_STEP = 1.4;

/** A step of the wish editor, which keeps the original and the typed fields meanwhile. */
export function TrimScreen({ page, cuts, work, wouldBlur, onPickOriginal, ...cutters }: Props) {
  const { primary } = usePalette();
  const cropper = useRef<CropperHandle>(null);
  const [framing, setFraming] = useState(page.start);
  const shown = () => cropper.current?.read() ?? framing;

  const reframe = (next: Framing) => {
    const keepsItsFrame =
      next.shape === framing.shape && next.quarterTurns === framing.quarterTurns;
    if (keepsItsFrame) cropper.current?.show(next);
    setFraming(next);
  };

  // The button whose cut waits for an answer to the offer. Cut anyway holds for the whole page.
  const [waiting, setWaiting] = useState<keyof typeof cutters>();
  const [acceptsBlur, setAcceptsBlur] = useState(false);
  const cutOrOffer = (button: keyof typeof cutters) => {
    if (acceptsBlur || !wouldBlur(page, shown())) return cutters[button](page, shown());
    setFraming(shown());
    setWaiting(button);
  };
  const offer = waiting && (
    <BlurOffer
      isBusy={work.isBusy}
      onPick={() => onPickOriginal(shown())}
      onCutAnyway={() => {
        setWaiting(undefined);
        setAcceptsBlur(true);
        cutters[waiting](page, shown());
      }}
    />
  );

  const controls = (
    <>
      <ShapeChoices
        chosen={framing.shape}
        onChoose={(shape) => reframe(withShape(shown(), shape))}
      />
      <ButtonRow>
        <TileButton
          label="Turn"
          icon="rotate-right"
          repeats
          onPress={() => reframe(withTurn(shown()))}
        />
        <TileButton
          label="Zoom out"
          icon="magnify-minus-outline"
          repeats
          onPress={() => reframe(withZoom(shown(), 1 / ZOOM_STEP))}
        />
        <TileButton
          label="Zoom in"
          icon="magnify-plus-outline"
          repeats
          onPress={() => reframe(withZoom(shown(), ZOOM_STEP))}
        />
      </ButtonRow>
      <ButtonRow>
        <ActionButton
          label="Cut another"
          icon="content-cut"
          tone="pine"
          outlined
          disabled={work.isBusy}
          onPress={() => cutOrOffer("onCutAnother")}
          style={[rowStyles.grow, styles.level]}
        />
        <ActionButton
          label="Done"
          icon="check"
          disabled={work.isBusy}
          onPress={() => cutOrOffer("onDone")}
          style={rowStyles.grow}
        />
      </ButtonRow>
    </>
  );

  const lastCut = cuts.at(-1);
  const tally = lastCut && (
    <View aria-hidden style={styles.tally}>
      <WishPicture wish={{ title: "", picturePath: lastCut.picturePath }} height={48} />
      <InkText look="hero" ink="pine" maxFontSizeMultiplier={1}>
        {cuts.length}
      </InkText>
    </View>
  );

  return (
    <PageFrame
      fixed
      header={{
        title: "Turn and trim",
        subtitle: lastCut
          ? `${countInWords(cuts.length, "wish", "wishes")} made`
          : "Move your wish into the frame",
        trailing: work.isBusy ? <ActivityIndicator color={primary} aria-label="Working" /> : tally,
      }}
      footer={
        <>
          {work.problem && <Notice message={work.problem.message} />}
          {offer ?? controls}
        </>
      }
    >
      <MeasuredArea>
        {(area) => (
          <Cropper
            key={[framing.quarterTurns, framing.shape, area.width, area.height].join()}
            ref={cropper}
            page={page}
            area={area}
            framing={framing}
            taken={cuts.map(({ frame }) => frame)}
            onMoved={() => {
              if (cropper.current) setFraming(cropper.current.read());
              setWaiting(undefined);
            }}
          />
        )}
      </MeasuredArea>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  tally: { flexDirection: "row", alignItems: "center", gap: space.sm },
  level: { alignSelf: "stretch" },
});
