/** What may be typed. Forms show these messages; the store refuses with the same ones. */
import { object, string, ValidationError, type AnyObjectSchema } from "yup";

import { MAX_POSTBOXES, MAX_WISHES, TEXT_LIMITS } from "./limits";
import { readLink } from "./links";
import type { FrozenWish, WishFields } from "./records";
import { Refusal } from "./refusal";
import { withAddressInLink } from "./sharedTitle";
import {
  inSentence,
  isBlank,
  isSameNickname,
  lengthProblem,
  tidyLine,
  tidyParagraphs,
} from "./text";

const field = (problemIn: (typed: string) => string | undefined) =>
  string().test((typed = "", context) => {
    const problem = problemIn(typed);
    // A function, because yup would fill in any ${…} that a nickname brings into a plain message.
    return problem === undefined || context.createError({ message: () => problem });
  });

function problemsIn<Fields extends object>(schema: AnyObjectSchema, fields: Fields) {
  try {
    schema.validateSync(fields, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message])) as Partial<
      Record<keyof Fields, string>
    >;
  }
}

const requiredText = (text: string, limit: number, subject: string, whenEmpty: string) =>
  text === "" ? whenEmpty : lengthProblem(text, limit, subject);

const wishFormSchema = object({
  title: field((typed) =>
    requiredText(tidyLine(typed), TEXT_LIMITS.title, "A title", "Give your wish a title."),
  ),
  note: field((typed) => lengthProblem(tidyParagraphs(typed), TEXT_LIMITS.note, "A note")),
  link: field((typed) => readLink(typed).problem),
});

type WishProblems = Partial<Record<keyof WishFields, string>>;

/** `storedLink` is the wish's link before an edit. Left alone, it is kept to its last mark. */
export function wishProblems(typed: WishFields, storedLink: string | null = null): WishProblems {
  const fields = withAddressInLink(typed);
  return problemsIn(wishFormSchema, fields.link === storedLink ? { ...fields, link: "" } : fields);
}

export function nicknameProblem(nickname: string, taken: string[]) {
  const schema = object({
    nickname: field((typed) => {
      const clash = taken.find((other) => isSameNickname(other, typed));
      return clash === undefined
        ? requiredText(tidyLine(typed), TEXT_LIMITS.nickname, "A nickname", "Type a nickname.")
        : `${inSentence(clash)} already has a postbox. Choose a different nickname.`;
    }),
  });
  const problems: { nickname?: string } = problemsIn(schema, { nickname });
  return problems.nickname;
}

export const letterLengthProblem = (body: string) =>
  lengthProblem(tidyParagraphs(body), TEXT_LIMITS.letter, "A letter");

export const letterProblem = (body: string) =>
  isBlank(body)
    ? "Your letter is empty. Write something to Santa first."
    : letterLengthProblem(body);

export const fullListProblem = (wishCount: number) =>
  wishCount >= MAX_WISHES
    ? `This list is full: it holds ${MAX_WISHES} wishes. Delete one to make room.`
    : undefined;

export const fullFamilyProblem = (postboxCount: number) =>
  postboxCount >= MAX_POSTBOXES
    ? `A family can have up to ${MAX_POSTBOXES} postboxes. Delete one to make room.`
    : undefined;

export function refuseIf(problem: string | undefined) {
  if (problem !== undefined) throw new Refusal(problem);
}

export function acceptWish(typed: WishFields, storedLink: string | null = null): FrozenWish {
  const { title, note, link } = wishProblems(typed, storedLink);
  refuseIf(title ?? note ?? link);
  const fields = withAddressInLink(typed);
  return {
    title: tidyLine(fields.title),
    note: tidyParagraphs(fields.note),
    favourite: fields.favourite,
    link: fields.link === storedLink ? storedLink : readLink(fields.link).address,
    picturePath: fields.picturePath,
  };
}
