import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";

import { InkText } from "./InkText";

type Props = { picture: ReactNode; title: string; hint?: string; children?: ReactNode };

/** A picture and a few words in the middle of a page that has nothing else to show. */
export function Spotlight({ picture, title, hint, children }: Props) {
  return (
    <View style={styles.centre}>
      {picture}
      <InkText look="title" centred>
        {title}
      </InkText>
      {hint !== undefined && (
        <InkText ink="muted" centred>
          {hint}
        </InkText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    paddingVertical: space.lg,
  },
});
