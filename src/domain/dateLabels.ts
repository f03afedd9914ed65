// date-fns's `format` would add 37 KB of bytecode for these three labels.
const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );

const twoDigits = (value: number) => String(value).padStart(2, "0");

/** "10 December 2027". Every label is in the device's time zone. */
export function dayLabel(instant: string) {
  const date = new Date(instant);
  return `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}

/** "10 December 2027 at 18:05" */
export function momentLabel(instant: string) {
  const date = new Date(instant);
  return `${dayLabel(instant)} at ${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** "10 December 2027 at 18:05:09", which tells apart two moments in one minute. */
export const exactMomentLabel = (instant: string) =>
  `${momentLabel(instant)}:${twoDigits(new Date(instant).getSeconds())}`;
