import { StyleSheet, useWindowDimensions, View } from "react-native";

import avatars from "@/assets/art/avatars.json";
import toys from "@/assets/art/toys.json";
import { radius, size, space } from "@/constants/theme";
import { ChildPage } from "@/src/components/ChildPage";
import { NewChristmasOffer } from "@/src/components/NewChristmasOffer";
import { InkText } from "@/src/components/ui/InkText";
import { themed } from "@/src/components/ui/themed";
import { sleepsToChristmas } from "@/src/domain/christmasDates";
import type { Postbox } from "@/src/domain/records";
import { countInWords } from "@/src/domain/text";
import { useToday } from "@/src/store/todayStore";

import { SnowyNight } from "./components/SnowyNight";

function viewFor(sleeps: number) {
  if (sleeps > 0) {
    return {
      visitor: avatars.snowman,
      headline: countInWords(sleeps, "sleep"),
      line: "until Christmas Day",
    };
  }
  return sleeps === 0
    ? { visitor: toys["teddy-bear"], headline: "It's Christmas!", line: "Have a wonderful day." }
    : {
        visitor: avatars.deer,
        headline: "See you next Christmas",
        line: "Your letter stays in the family postbox.",
      };
}

export function CountdownScreen({ postbox }: { postbox: Postbox }) {
  const styles = useStyles();
  const { visitor, headline, line } = viewFor(sleepsToChristmas(useToday()));
  const width = Math.min(useWindowDimensions().width, size.readable) - 2 * space.lg;
  return (
    <ChildPage postbox={postbox} title="Countdown" aboveTabs>
      <NewChristmasOffer />
      <View style={styles.card}>
        <SnowyNight visitor={visitor} width={width} />
        <View style={styles.words}>
          <InkText
            look="hero"
            ink="berry"
            centred
            maxFontSizeMultiplier={1.2}
            style={styles.headline}
          >
            {headline}
          </InkText>
          <InkText look="title" centred>
            {line}
          </InkText>
        </View>
      </View>
    </ChildPage>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: {
      marginVertical: "auto",
      overflow: "hidden",
      borderRadius: radius.logo,
      backgroundColor: palette.card,
    },
    words: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xl },
    headline: { fontSize: 44, lineHeight: 54 },
  }),
);
