import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";
import { hostOf } from "@/src/domain/links";
import { openWishLink } from "@/src/store/actions/linkActions";
import { attempt } from "@/src/store/ui/toastStore";

import { Glyph } from "../ui/Glyph";
import { InkText } from "../ui/InkText";
import { Tappable } from "../ui/Tappable";

/** Shows the parent the host before the tap that opens it. */
export function WishLink({ link }: { link: string }) {
  const host = hostOf(link);
  return (
    <Tappable
      role="link"
      aria-label={`Open ${host}`}
      onPress={() => attempt(() => openWishLink(link))}
      style={styles.link}
    >
      <Glyph name="link-variant" ink="pine" side={22} />
      <InkText ink="pine" style={styles.host}>
        {host}
      </InkText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: space.xs },
  host: { textDecorationLine: "underline" },
});
