import { useState } from "react";
import { StyleSheet } from "react-native";

import toys from "@/assets/art/toys.json";
import { radius, space, tinted } from "@/constants/theme";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { ArtChoices } from "@/src/components/ui/ArtChoices";
import { ButtonRow, rowStyles } from "@/src/components/ui/ButtonRow";
import { Glyph } from "@/src/components/ui/Glyph";
import { InkText } from "@/src/components/ui/InkText";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { Tappable } from "@/src/components/ui/Tappable";
import { themed } from "@/src/components/ui/themed";
import { isPictureFile } from "@/src/domain/pictureNames";
import { PictureProblem } from "@/src/domain/pictureProblems";
import { TOY_IDS, toyOf, toyPicture, TOYS, type ToyId } from "@/src/domain/toys";
import type { PhotoSource } from "@/src/services/pickerService";

import type { PictureWork } from "../hooks/usePictureWork";
import { PICTURE_SOURCES, type PictureSource } from "../pictureSources";
import { PictureWorkStatus } from "./PictureWorkStatus";
import { WishPicture, type Pictured } from "./WishPicture";

type Props = {
  wish: Pictured;
  work: PictureWork;
  startsWithToys: boolean;
  onPhoto: (source: PhotoSource) => void;
  onTrim: () => void;
};

/** The wish editor's picture, with every way to get, change and remove it. */
export function PicturePanel({ wish, work, startsWithToys, onPhoto, onTrim }: Props) {
  const styles = useStyles();
  const { picturePath } = wish;
  const [isToyBoxOpen, setIsToyBoxOpen] = useState(startsWithToys);
  const [missing, setMissing] = useState<string>();
  const isMissing = picturePath === missing;

  const openSource = (source: PictureSource) => {
    setIsToyBoxOpen(source === "toys" && !isToyBoxOpen);
    if (source !== "toys") onPhoto(source);
  };
  const chooseToy = (toy: ToyId) => {
    setIsToyBoxOpen(false);
    work.replace(toyPicture(toy));
  };

  return (
    <Panel>
      {picturePath !== null && (
        <>
          <WishPicture wish={wish} height={200} width="100%" whole onMissing={setMissing} />
          {isMissing && <Notice message={new PictureProblem("missing").message} />}
          <ButtonRow>
            {isPictureFile(picturePath) && !isMissing && (
              <ActionButton
                label="Turn and trim"
                icon="crop-rotate"
                outlined
                disabled={work.isBusy}
                onPress={onTrim}
                style={rowStyles.grow}
              />
            )}
            <ActionButton
              label="Remove picture"
              icon="trash-can-outline"
              tone="berry"
              outlined
              onPress={() => work.replace(null)}
              style={rowStyles.grow}
            />
          </ButtonRow>
        </>
      )}
      <ButtonRow>
        {PICTURE_SOURCES.map(({ source, icon, label }) => (
          <Tappable
            key={source}
            aria-label={label}
            disabled={work.isBusy}
            onPress={() => openSource(source)}
            style={styles.source}
          >
            <Glyph name={icon} side={32} />
            <InkText look="tag" centred>
              {label}
            </InkText>
          </Tappable>
        ))}
      </ButtonRow>
      <PictureWorkStatus work={work} alternative="Or pick a toy below." />
      {(isToyBoxOpen || work.problem?.isPermissionRefusal) && (
        <ArtChoices
          label="Toys"
          ids={TOY_IDS}
          names={TOYS}
          art={toys}
          chosen={toyOf(picturePath)}
          onChoose={chooseToy}
        />
      )}
    </Panel>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    source: {
      flexGrow: 1,
      alignItems: "center",
      gap: space.xs,
      padding: space.sm,
      borderRadius: radius.field,
      backgroundColor: tinted(palette.primary),
    },
  }),
);
