import { ActivityIndicator } from "react-native";

import { isPermissionRefusal } from "@/src/domain/pictureProblems";
import type { PictureWork } from "@/src/hooks/usePictureWork";

import { OpenSettingsButton } from "../OpenSettingsButton";
import { ActionButton } from "../ui/ActionButton";
import { ButtonRow } from "../ui/ButtonRow";
import { Notice } from "../ui/Notice";
import { Revealed } from "../ui/ScrollArea";
import { SpokenText } from "../ui/SpokenText";
import { usePalette } from "../ui/themed";

/** `alternative` points to the built-in pictures, for when the camera or photos are refused. */
type Props = { work: PictureWork; alternative: string };

export function PictureWorkStatus({ work: { isBusy, problem, stop }, alternative }: Props) {
  const { primary } = usePalette();
  if (isBusy) {
    return (
      <Revealed key="busy">
        <ButtonRow>
          <ActivityIndicator color={primary} aria-label="Working" />
          <SpokenText>Getting your picture…</SpokenText>
          <ActionButton label="Stop" icon="close" outlined onPress={stop} />
        </ButtonRow>
      </Revealed>
    );
  }
  if (!problem) return null;
  return (
    <Revealed key={problem.message}>
      {isPermissionRefusal(problem) ? (
        <Notice message={`${problem.message} ${alternative}`}>
          <OpenSettingsButton />
        </Notice>
      ) : (
        <Notice message={problem.message} />
      )}
    </Revealed>
  );
}
