import { useContext, useEffect, useRef } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { radius, size, space, typeScale } from "@/constants/theme";

import { InkText } from "./InkText";
import { KeepInView, type Measurable } from "./ScrollArea";
import { themed, usePalette } from "./themed";

type Props = TextInputProps & {
  label: string;
  problem?: string;
  /** Takes the page's spare height, and scrolls inside itself. */
  fills?: boolean;
};

// There is no `maxLength`: it would cut a paste short without a word, and an emoji in half.
export function FormField({ label, problem, fills, style, ...input }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const field = useRef<Measurable>(null);
  const keepInView = useContext(KeepInView);
  const hasProblem = problem !== undefined;

  useEffect(() => {
    if (hasProblem) keepInView(field.current);
  }, [hasProblem, keepInView]);

  return (
    <View ref={field} style={[styles.field, fills && styles.fills]}>
      <InkText look="tag" aria-hidden>
        {label}
      </InkText>
      <TextInput
        {...input}
        aria-label={label}
        placeholderTextColor={palette.muted}
        onFocus={() => keepInView(field.current)}
        style={[
          styles.input,
          input.multiline && styles.lines,
          input.multiline && (fills ? styles.filling : styles.capped),
          hasProblem && styles.wrong,
          style,
        ]}
      />
      {hasProblem && (
        <InkText ink="berry" role="alert" aria-live="polite">
          {problem}
        </InkText>
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    field: { gap: space.xs },
    fills: { flexGrow: 1 },
    input: {
      fontFamily: typeScale.body.fontFamily,
      fontSize: typeScale.letter.fontSize,
      minHeight: size.field,
      paddingHorizontal: space.md,
      paddingVertical: space.md,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: palette.muted,
      color: palette.text,
      backgroundColor: palette.card,
    },
    lines: { minHeight: 84, textAlignVertical: "top" },
    capped: { maxHeight: 140 },
    // In a scroll view a phone ignores `flexBasis`, and would grow the field to fit its text.
    filling: { flexGrow: 1, height: 0 },
    wrong: { borderColor: palette.berry },
  }),
);
