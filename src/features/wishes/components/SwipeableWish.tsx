import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import SwipeRow from "react-native-swipe-list-view/components/SwipeRow";

import { radius, space } from "@/constants/theme";
import { Glyph } from "@/src/components/ui/Glyph";
import { themed } from "@/src/components/ui/themed";
import { useWish } from "@/src/hooks/usePostbox";
import { toggleFavourite } from "@/src/store/actions/wishActions";
import { openedContents } from "@/src/store/familyStore";
import { attempt } from "@/src/store/ui/toastStore";

import { CARD_GAP, type CardSize } from "../cardSize";
import { confirmDeleteWish, showWishMenu } from "../wishMenu";
import { WishCard } from "./WishCard";

const DELETE_DISTANCE = 80;

type Props = CardSize & {
  postboxId: string;
  wishId: string;
  isHeld: boolean;
  onDragStart: () => void;
  onSwipe: (isUnderWay: boolean) => void;
};

function Bin({ isUncovered }: { isUncovered: boolean }) {
  const styles = useStyles();
  if (!isUncovered) return null;
  return (
    <View style={styles.bin}>
      <Glyph name="trash-can-outline" ink="onFill" side={32} />
    </View>
  );
}

export function SwipeableWish({ postboxId, wishId, onSwipe, ...card }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isSwiping = useRef(false);
  const [wasSwiped, setWasSwiped] = useState(false);
  const wish = useWish(postboxId, wishId);
  if (!wish) return null;

  // A swipe made with a mouse ends in a press on whatever it began on.
  const unlessSwiping = (action: () => unknown) => () => {
    if (!isSwiping.current) void attempt(action);
  };

  return (
    <SwipeRow
      style={styles.gap}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      useNativeDriver={false}
      stopRightSwipe={-1.5 * DELETE_DISTANCE}
      directionalDistanceChangeThreshold={12}
      swipeGestureBegan={() => {
        isSwiping.current = true;
        setWasSwiped(true);
        onSwipe(true);
      }}
      onRowClose={() => {
        onSwipe(false);
        setTimeout(() => (isSwiping.current = false));
      }}
      swipeGestureEnded={(_key, { translateX }) => {
        if (translateX <= -DELETE_DISTANCE) void confirmDeleteWish(wish);
      }}
    >
      <Bin isUncovered={wasSwiped} />
      <WishCard
        {...card}
        wish={wish}
        onEdit={unlessSwiping(() => navigation.navigate("WishEditor", { postboxId, wishId }))}
        onView={unlessSwiping(() =>
          navigation.navigate("Pictures", {
            postboxId,
            place: openedContents(postboxId).wishes.indexOf(wish),
          }),
        )}
        onStar={unlessSwiping(() => toggleFavourite(postboxId, wishId))}
        onMenu={unlessSwiping(() => showWishMenu(wish))}
      />
    </SwipeRow>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    gap: { marginBottom: CARD_GAP, userSelect: "none" },
    bin: {
      flex: 1,
      margin: 2,
      alignItems: "flex-end",
      justifyContent: "center",
      paddingRight: space.xl,
      borderRadius: radius.row,
      backgroundColor: palette.berry,
    },
  }),
);
