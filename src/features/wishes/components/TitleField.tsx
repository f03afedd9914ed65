import { useState } from "react";

import { FormField } from "@/src/components/ui/FormField";

type Props = {
  typed: string;
  automatic: string;
  problem: string | undefined;
  onType: (title: string) => void;
};

/** An automatic title steps back to a hint while the child is in the field, so typing replaces it. */
export function TitleField({ typed, automatic, problem, onType }: Props) {
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <FormField
      label="Title"
      placeholder={automatic || "What would you love?"}
      value={hasFocus ? typed : typed || automatic}
      problem={problem}
      returnKeyType="done"
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      onChangeText={onType}
    />
  );
}
