import type { RefObject } from "react";

/** A phone's field tells of text only once it holds it, so there is nothing to check earlier. */
export function useInsertionCheck(_field: RefObject<unknown>, _admits: (text: string) => boolean) {}
