import { useNavigation } from "@react-navigation/native";

/** Where a list of wishes is found: a postbox as it is now, or a sealed letter. */
export type WishSource = { postboxId: string } | { letterKey: string };

export type Reader = {
  source: WishSource;
  /** Links open, text can be selected, and pictures lock along with the page. */
  isParents?: boolean;
};

/** Returns a way to open the picture of the wish at a place in the list. */
export function usePictureViewer({ source, isParents }: Reader) {
  const navigation = useNavigation();
  return (place: number) =>
    navigation.navigate(isParents ? "ParentPictures" : "Pictures", { ...source, place });
}
