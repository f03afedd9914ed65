import type { StaticScreenProps } from "@react-navigation/native";

import type { NamePhotosScreen } from "@/src/features/letters/NamePhotosScreen";
import type { ReviewScreen } from "@/src/features/letters/ReviewScreen";
import type { SealedLetterScreen } from "@/src/features/letters/SealedLetterScreen";
import type { DeletePostboxScreen } from "@/src/features/parent/DeletePostboxScreen";
import type { PostboxDetailScreen } from "@/src/features/parent/PostboxDetailScreen";
import type { PictureViewerScreen } from "@/src/features/pictures/PictureViewerScreen";
import type { PostboxFormScreen } from "@/src/features/postboxes/PostboxFormScreen";
import type { WishEditorScreen } from "@/src/features/wishes/WishEditorScreen";

import type { ChildHub } from "./ChildHub";

type ParamsOf<Screen> = Screen extends (props: StaticScreenProps<infer Params>) => unknown
  ? Params
  : never;

/** Each screen says what it takes, so features need nothing from this layer. */
export type Routes = {
  Welcome: undefined;
  Privacy: undefined;
  Picker: undefined;
  ChildHub: ParamsOf<typeof ChildHub>;
  WishEditor: ParamsOf<typeof WishEditorScreen>;
  Pictures: ParamsOf<typeof PictureViewerScreen>;
  Review: ParamsOf<typeof ReviewScreen>;
  NamePhotos: ParamsOf<typeof NamePhotosScreen>;
  ParentDashboard: undefined;
  PostboxForm: ParamsOf<typeof PostboxFormScreen>;
  PostboxDetail: ParamsOf<typeof PostboxDetailScreen>;
  DeletePostbox: ParamsOf<typeof DeletePostboxScreen>;
  SealedLetter: ParamsOf<typeof SealedLetterScreen>;
  ParentPictures: ParamsOf<typeof PictureViewerScreen>;
  Reminders: undefined;
};

export type Route = { [Name in keyof Routes]: { name: Name; params?: Routes[Name] } }[keyof Routes];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library learns the routes
    interface RootParamList extends Routes {}
  }
}
