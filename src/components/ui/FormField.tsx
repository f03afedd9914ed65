import { useContext, useEffect, useRef, useState } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { radius, size, space, typeScale } from "@/constants/theme";
import { cutOffFor, entryProblem, FIELD_ROOM } from "@/src/domain/fieldBounds";
import { withoutPiles } from "@/src/domain/text";

import { InkText } from "./InkText";
import { KeepInView, type Measurable } from "./ScrollArea";
import { themed, usePalette } from "./themed";

type Props = Omit<TextInputProps, "maxLength"> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  problem?: string;
  /** For a page of text: has room for a letter, takes the spare height and scrolls inside itself. */
  fills?: boolean;
};

export function FormField({ label, value, onChangeText, problem, fills, style, ...input }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const field = useRef<Measurable>(null);
  const keepInView = useContext(KeepInView);
  const [refused, setRefused] = useState<{ reason: string; kept: string }>();
  const room = fills ? FIELD_ROOM.page : FIELD_ROOM.short;
  const message = [refused?.kept === value && refused.reason, problem].filter(Boolean).join("\n");
  const hasProblem = message !== "";

  // When `value` stays as it was, the input goes back to it.
  const takeIn = (text: string) => {
    const reason = entryProblem(text, room);
    setRefused(reason === undefined ? undefined : { reason, kept: value });
    if (reason === undefined) onChangeText(text);
  };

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
        // A stored draft may hold a pile.
        value={withoutPiles(value)}
        maxLength={cutOffFor(room)}
        onChangeText={takeIn}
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
          {message}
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
