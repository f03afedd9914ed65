import { useContext, useEffect, useRef, useState, type ComponentRef } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { radius, size, space, typeScale } from "@/constants/theme";
import { cutOffFor, entryProblem, FIELD_ROOM } from "@/src/domain/fieldBounds";
import { withoutExcessAccents } from "@/src/domain/text";
import { takeSecondTouch } from "@/src/services/touchService";

import { InkText } from "./InkText";
import { KeepInView, type Measurable } from "./ScrollArea";
import { scrollToCaret } from "./scrollToCaret";
import { SpokenText } from "./SpokenText";
import { themed, usePalette } from "./themed";
import { useInsertionCheck } from "./useInsertionCheck";

export type Caret = {
  start: number;
  end: number;
  /** Only scrolls there. The keyboard stays as it is, up or down. */
  withoutKeyboard?: true;
};

// A count of extra characters changes at each key, and saying each would drown the typing.
const TYPING_PAUSE_MS = 3_000;

type Props = Omit<TextInputProps, "maxLength"> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  problem?: string;
  /** For a page of text: has room for a letter, takes the spare height and scrolls inside itself. */
  fills?: boolean;
  /** Each new one focuses the field and puts the cursor there, once. */
  caret?: Caret;
};

export function FormField(props: Props) {
  const { label, value, onChangeText, problem, fills, caret, style, ...input } = props;
  const styles = useStyles();
  const palette = usePalette();
  const field = useRef<Measurable>(null);
  const typing = useRef<ComponentRef<typeof TextInput>>(null);
  const [placedCaret, setPlacedCaret] = useState<Caret>();
  const keepInView = useContext(KeepInView);
  const [refused, setRefused] = useState<{ reason: string; kept: string }>();
  const room = fills ? FIELD_ROOM.page : FIELD_ROOM.short;
  const message = [refused?.kept === value && refused.reason, problem].filter(Boolean).join("\n");
  const hasProblem = message !== "";

  // When `value` stays as it was, the input goes back to it.
  const admits = (text: string) => {
    setPlacedCaret(caret);
    const reason = entryProblem(text, room);
    setRefused(reason === undefined ? undefined : { reason, kept: value });
    return reason === undefined;
  };
  useInsertionCheck(field, admits);

  useEffect(() => {
    if (hasProblem) keepInView(field.current);
  }, [hasProblem, keepInView]);

  useEffect(() => {
    if (!caret || !typing.current) return;
    if (caret.withoutKeyboard) scrollToCaret(typing.current, caret.start, caret.end);
    else typing.current.focus();
  }, [caret]);

  return (
    <View ref={field} style={[styles.field, fills && styles.fills]}>
      <InkText look="tag" aria-hidden>
        {label}
      </InkText>
      <TextInput
        {...input}
        ref={typing}
        selection={caret === placedCaret ? undefined : caret}
        onSelectionChange={() => setPlacedCaret(caret)}
        // A stored draft may have them.
        value={withoutExcessAccents(value)}
        maxLength={cutOffFor(room)}
        onChangeText={(text) => admits(text) && onChangeText(text)}
        aria-label={label}
        // Or, on iOS, a thumb resting on the field would hold up every tap.
        rejectResponderTermination={false}
        placeholderTextColor={palette.muted}
        onFocus={(event) => {
          if (takeSecondTouch()) return typing.current?.blur();
          keepInView(field.current);
          input.onFocus?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.lines,
          input.multiline && (fills ? styles.filling : styles.capped),
          hasProblem && styles.wrong,
          style,
        ]}
      />
      {hasProblem && (
        <SpokenText ink="berry" role="alert" restMs={TYPING_PAUSE_MS}>
          {message}
        </SpokenText>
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
