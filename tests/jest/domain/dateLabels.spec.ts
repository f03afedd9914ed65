import { format } from "date-fns/format";

import { dayLabel, exactMomentLabel, momentLabel } from "@/src/domain/dateLabels";

test.each([...Array(12).keys()])("the labels agree with date-fns in month %d", (month) => {
  const date = new Date(2027, month, 1 + month * 2, month * 2, month * 5, 9);
  const labels = [dayLabel, momentLabel, exactMomentLabel].map((label) =>
    label(date.toISOString()),
  );
  const patterns = ["d MMMM y", "d MMMM y 'at' HH:mm", "d MMMM y 'at' HH:mm:ss"];
  expect(labels).toEqual(patterns.map((pattern) => format(date, pattern)));
});
