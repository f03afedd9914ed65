import type { ComponentProps } from "react";

import { PageFrame } from "@/src/components/PageFrame";
import type { HeaderContent } from "@/src/components/PageHeader";

type Props = Omit<ComponentProps<typeof PageFrame>, "header"> & HeaderContent;

export function ParentPage({ title, subtitle = "Parent Mode", trailing, ...page }: Props) {
  return <PageFrame {...page} header={{ title, subtitle, trailing }} />;
}
