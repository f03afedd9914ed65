import { PageFrame } from "./PageFrame";
import { ActionButton } from "./ui/ActionButton";
import { Glyph } from "./ui/Glyph";
import { Spotlight } from "./ui/Spotlight";

type Props = { title: string; hint: string; onRetry?: () => void };

/** In place of the whole app, when it cannot go on. */
export function TroubleScreen({ title, hint, onRetry }: Props) {
  return (
    <PageFrame
      footer={onRetry && <ActionButton label="Try again" icon="refresh" onPress={onRetry} />}
    >
      <Spotlight
        picture={<Glyph name="alert-circle-outline" side={72} />}
        title={title}
        hint={hint}
      />
    </PageFrame>
  );
}
