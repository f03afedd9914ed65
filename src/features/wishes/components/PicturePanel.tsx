import { useState } from "react";

import toys from "@/assets/art/toys.json";
import { PictureWorkStatus } from "@/src/components/pictures/PictureWorkStatus";
import { WishPicture, type Pictured } from "@/src/components/pictures/WishPicture";
import { ArtChoices } from "@/src/components/ui/ArtChoices";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { Revealed } from "@/src/components/ui/ScrollArea";
import { TileButton } from "@/src/components/ui/TileButton";
import { isPictureFile } from "@/src/domain/pictureNames";
import { isPermissionRefusal, PictureProblem } from "@/src/domain/pictureProblems";
import { TOY_IDS, toyOf, toyPicture, TOYS, type ToyId } from "@/src/domain/toys";
import type { PictureWork } from "@/src/hooks/usePictureWork";
import type { PhotoSource } from "@/src/services/pickerService";

import { PICTURE_SOURCES, type PictureSource } from "../pictureSources";

type Props = {
  wish: Pictured;
  work: PictureWork;
  startsWithToys: boolean;
  onPhoto: (source: PhotoSource) => void;
  onReplace: (toyOrNone: string | null) => void;
  onTrim: () => void;
};

/** The wish editor's picture, with every way to get, change and remove it. */
export function PicturePanel({ wish, work, startsWithToys, onPhoto, onReplace, onTrim }: Props) {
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
    onReplace(toyPicture(toy));
  };
  const toyBox = (
    <ArtChoices
      label="Toys"
      ids={TOY_IDS}
      names={TOYS}
      art={toys}
      chosen={toyOf(picturePath)}
      onChoose={chooseToy}
    />
  );

  return (
    <Panel>
      {picturePath !== null && (
        <>
          <Revealed key={picturePath}>
            <WishPicture wish={wish} height={200} width="100%" whole onMissing={setMissing} />
          </Revealed>
          {isMissing && <Notice message={new PictureProblem("missing").message} />}
          <ButtonRow>
            {isPictureFile(picturePath) && !isMissing && (
              <TileButton
                label="Turn and trim"
                icon="crop-rotate"
                disabled={work.isBusy}
                onPress={onTrim}
              />
            )}
            <TileButton
              label="Remove picture"
              icon="trash-can-outline"
              onPress={() => onReplace(null)}
            />
          </ButtonRow>
        </>
      )}
      <ButtonRow>
        {PICTURE_SOURCES.map(({ source, icon, label, tone }) => (
          <TileButton
            key={source}
            label={label}
            icon={icon}
            tone={tone}
            disabled={work.isBusy}
            onPress={() => openSource(source)}
          />
        ))}
      </ButtonRow>
      <PictureWorkStatus work={work} alternative="Or pick a toy below." />
      {isPermissionRefusal(work.problem) ? toyBox : isToyBoxOpen && <Revealed>{toyBox}</Revealed>}
    </Panel>
  );
}
