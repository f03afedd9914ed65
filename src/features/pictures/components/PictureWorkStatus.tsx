import { ActivityIndicator } from "react-native";

import { OpenSettingsButton } from "@/src/components/OpenSettingsButton";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { InkText } from "@/src/components/ui/InkText";
import { Notice } from "@/src/components/ui/Notice";
import { usePalette } from "@/src/components/ui/themed";

import type { PictureWork } from "../hooks/usePictureWork";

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
