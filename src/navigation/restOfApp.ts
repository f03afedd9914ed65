/** Everything that the first screen does not need. It loads once that screen is up. */
export { DialogHost } from "@/src/components/DialogHost";
export { ToastHost } from "@/src/components/ToastHost";
export { startHousekeeping } from "@/src/store/housekeeping";

export { FamilyStack } from "./FamilyStack";
export { warmUp } from "./warmUp";
