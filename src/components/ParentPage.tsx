import type { ComponentProps } from "react";

import { PageFrame } from "./PageFrame";
import type { HeaderContent } from "./PageHeader";

type Props = Omit<ComponentProps<typeof PageFrame>, "header"> & HeaderContent;

export function ParentPage({ title, subtitle = "Parent Mode", trailing, ...page }: Props) {
  return <PageFrame {...page} header={{ title, subtitle, trailing }} />;
}
