import { useState } from "react";

import scenes from "@/assets/art/scenes.json";
import { PageFrame } from "@/src/components/PageFrame";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { Artwork } from "@/src/components/ui/Artwork";
import { Notice } from "@/src/components/ui/Notice";
import { Spotlight } from "@/src/components/ui/Spotlight";
import { messageOf } from "@/src/domain/refusal";
import { useOnOpening } from "@/src/hooks/useOnOpening";
import { unlockParentMode } from "@/src/store/parentGate";

/** `promptsAtOnce` is for arriving here on purpose, not for Parent Mode running out. */
export function ParentUnlockScreen({ promptsAtOnce }: { promptsAtOnce: boolean }) {
  const [problem, setProblem] = useState<string>();
  const unlock = () =>
    void unlockParentMode().then(
      () => setProblem(undefined),
      (error: unknown) => setProblem(messageOf(error)),
    );

  useOnOpening(() => promptsAtOnce && unlock());

  return (
    <PageFrame
      header={{ title: "Parent Mode" }}
      footer={
        <>
          {problem !== undefined && <Notice message={problem} />}
          <ActionButton label="Open Parent Mode" icon="fingerprint" onPress={unlock} />
        </>
      }
    >
      <Spotlight
        picture={<Artwork source={scenes.locked} width={110} />}
        title="This part is for grown-ups"
        hint="Use your face, fingerprint or this device's passcode."
      />
    </PageFrame>
  );
}
