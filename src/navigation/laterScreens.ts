/** Everything that the first screen does not need. It loads once that screen is up. */
export { DialogHost } from "@/src/components/DialogHost";
export { ToastHost } from "@/src/components/ToastHost";
export { ReviewScreen } from "@/src/features/letters/ReviewScreen";
export { SealedLetterScreen } from "@/src/features/letters/SealedLetterScreen";
export { DeletePostboxScreen } from "@/src/features/parent/DeletePostboxScreen";
export { ParentDashboardScreen } from "@/src/features/parent/ParentDashboardScreen";
export { PostboxDetailScreen } from "@/src/features/parent/PostboxDetailScreen";
export { PictureViewerScreen } from "@/src/features/pictures/PictureViewerScreen";
export { PostboxFormScreen } from "@/src/features/postboxes/PostboxFormScreen";
export { RemindersScreen } from "@/src/features/reminders/RemindersScreen";
export { WishEditorScreen } from "@/src/features/wishes/WishEditorScreen";
export { startHousekeeping } from "@/src/store/housekeeping";

export { ChildHub } from "./ChildHub";
export { ParentGuard } from "./ParentGuard";
