const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );

const twoDigits = (value: number) => String(value).padStart(2, "0");

/** "10 December 2027 at 18:05", in the device's time zone. */
export function momentLabel(instant: string) {
  const date = new Date(instant);
  const time = `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
  return `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()} at ${time}`;
}
