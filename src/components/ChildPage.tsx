import type { ComponentProps } from "react";

import type { Postbox } from "@/src/domain/records";
import { inSentence } from "@/src/domain/text";

import { PageFrame } from "./PageFrame";
import { PostboxAvatar } from "./PostboxAvatar";

type Props = Omit<ComponentProps<typeof PageFrame>, "header"> & { postbox: Postbox; title: string };

/** A page that shows whose postbox it is. */
export function ChildPage({ postbox, title, ...page }: Props) {
  const subtitle = `${inSentence(postbox.nickname)}'s postbox`;
  return (
    <PageFrame
      {...page}
      header={{ title, subtitle, trailing: <PostboxAvatar postbox={postbox} /> }}
    />
  );
}
