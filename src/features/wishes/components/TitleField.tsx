import { useState } from "react";

import { FormField } from "@/src/components/ui/FormField";

type Props = {
  typed: string;
  automatic: string;
  /** The automatic title is a toy's name, and not just a number. */
  isWorthKeeping: boolean;
  problem: string | undefined;
  onType: (title: string) => void;
};

/** A toy's name can be added to. A number steps back to a hint, so that typing replaces it. */
export function TitleField({ typed, automatic, isWorthKeeping, problem, onType }: Props) {
  const [stage, setStage] = useState<"away" | "entered" | "typing">("away");
  const showsAutomatic = stage === "away" || (stage === "entered" && isWorthKeeping);
  return (
    <FormField
      label="Title"
      placeholder={automatic || "What would you love?"}
      value={showsAutomatic ? typed || automatic : typed}
      problem={problem}
      returnKeyType="done"
      onFocus={() => setStage("entered")}
      onBlur={() => setStage("away")}
      onChangeText={(title) => {
        setStage("typing");
        onType(title);
      }}
    />
  );
}
