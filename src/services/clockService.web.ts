import { pretendDevice } from "./preview/pretendDevice";

function offsetToPretendDay() {
  const [, year, month, day] = /^(\d{4})-(\d\d)-(\d\d)$/.exec(pretendDevice.today ?? "") ?? [];
  if (!year) return 0;
  const real = new Date();
  return new Date(real).setFullYear(Number(year), Number(month) - 1, Number(day)) - real.getTime();
}

const offset = offsetToPretendDay();

export const now = () => new Date(Date.now() + offset);
