import { ActionButton } from "@/src/components/ui/ActionButton";
import { Notice } from "@/src/components/ui/Notice";

type Props = { isBusy: boolean; onPick: () => void; onCutAnyway: () => void };

// Not a dialog: iOS will not show the picker while a modal is closing.
export function BlurOffer({ isBusy, onPick, onCutAnyway }: Props) {
  return (
    <>
      <Notice message="This cut would be blurry." />
      <ActionButton
        label="Pick the original again"
        icon="image-outline"
        disabled={isBusy}
        onPress={onPick}
      />
      <ActionButton label="Cut anyway" icon="content-cut" outlined onPress={onCutAnyway} />
    </>
  );
}
