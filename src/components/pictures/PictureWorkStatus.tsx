import { ActivityIndicator } from "react-native";

import type { PictureWork } from "@/src/hooks/usePictureWork";

import { OpenSettingsButton } from "../OpenSettingsButton";
import { ActionButton } from "../ui/ActionButton";
import { ButtonRow } from "../ui/ButtonRow";
import { InkText } from "../ui/InkText";
import { Notice } from "../ui/Notice";
import { usePalette } from "../ui/themed";

/** `alternative` points to the built-in pictures, for when the camera or photos are refused. */
type Props = { work: PictureWork; alternative: string };

export function PictureWorkStatus({ work: { isBusy, problem, stop }, alternative }: Props) {
  const { primary } = usePalette();
  if (isBusy) {
    return (
      <ButtonRow>
        <ActivityIndicator color={primary} aria-label="Working" />
        <InkText aria-live="polite">Getting your picture…</InkText>
        <ActionButton label="Stop" icon="close" outlined onPress={stop} />
      </ButtonRow>
    );
  }
  if (!problem) return null;
  if (!problem.isPermissionRefusal) return <Notice message={problem.message} />;
  return (
    <Notice message={`${problem.message} ${alternative}`}>
      <OpenSettingsButton />
    </Notice>
  );
}
