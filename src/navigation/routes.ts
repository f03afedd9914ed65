import type { StaticScreenProps } from "@react-navigation/native";

import type * as later from "./laterScreens";

type ParamsOf<Screen> = Screen extends (props: StaticScreenProps<infer Params>) => unknown
  ? Params
  : never;

/** Each screen says what it takes, so features need nothing from this layer. */
export type Routes = {
  Picker: undefined;
  ChildHub: ParamsOf<typeof later.ChildHub>;
  WishEditor: ParamsOf<typeof later.WishEditorScreen>;
  Pictures: ParamsOf<typeof later.PictureViewerScreen>;
  Review: ParamsOf<typeof later.ReviewScreen>;
  ParentDashboard: undefined;
  PostboxForm: ParamsOf<typeof later.PostboxFormScreen>;
  PostboxDetail: ParamsOf<typeof later.PostboxDetailScreen>;
  DeletePostbox: ParamsOf<typeof later.DeletePostboxScreen>;
  SealedLetter: ParamsOf<typeof later.SealedLetterScreen>;
  ParentPictures: ParamsOf<typeof later.PictureViewerScreen>;
  Reminders: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library learns the routes
    interface RootParamList extends Routes {}
  }
}
