import { saveDraft } from "@/src/store/actions/letterActions";
import { chooseReminders, useReminders } from "@/src/store/actions/reminderActions";
import { startHousekeeping } from "@/src/store/lifecycle/housekeeping";

import { failAfter, phone, setAppState } from "../fakes/phone";
import { settle, setUpFamily, storedRecords, startChristmas } from "../family";

const scheduled = () =>
  [...phone.scheduled.values()].map(
    ({ date }) =>
      `${date.getDate()}/${date.getMonth() + 1}/${date.getFullYear()} ${date.getHours()}h`,
  );

let pip;

beforeEach(async () => {
  [pip] = await setUpFamily("Pip");
});

test("permission is asked once, when first needed, and each choice replaces the last", async () => {
  await chooseReminders("off");
  expect(phone.permissionDialogs).toBe(0);
  await chooseReminders("daily");
  expect(scheduled()).toHaveLength(24);
  expect([...phone.scheduled.values()].at(-1)).toMatchObject({ title: "1 sleep until Christmas" });
  await Promise.all([chooseReminders("daily"), chooseReminders("weekly")]);
  expect(scheduled()).toEqual(["5/12/2027 18h", "12/12/2027 18h", "19/12/2027 18h"]);
  await chooseReminders("off");
  expect([scheduled(), phone.permissionDialogs]).toEqual([[], 1]);
});

test("they are for the coming December, whatever the season", async () => {
  await chooseReminders("weekly");
  await startChristmas();
  await settle();
  expect(scheduled()).toEqual([5, 12, 19].map((day) => `${day}/12/2027 18h`));

  jest.setSystemTime(new Date(2027, 11, 25, 23, 59));
  const stop = startHousekeeping();
  jest.advanceTimersByTime(10_000);
  await settle();
  expect(scheduled()).toEqual([]);
  jest.advanceTimersByTime(60_000);
  await settle();
  stop();
  expect(scheduled()).toEqual([3, 10, 17, 24].map((day) => `${day}/12/2028 18h`));
});

test("a return to the app picks up a permission given in Settings, and retries a failed write", async () => {
  startHousekeeping();
  phone.allowsNotifications = false;
  await chooseReminders("daily");
  await settle();
  expect([useReminders.getState().isDenied, scheduled()]).toEqual([true, []]);
  failAfter(0, "full");
  saveDraft(pip, "Waiting");
  await settle();

  Object.assign(phone, { notificationPermission: "granted", fault: null });
  jest.setSystemTime(new Date(2027, 11, 23, 18, 30));
  setAppState("background", "active");
  await settle();
  expect([useReminders.getState().isDenied, scheduled()]).toEqual([false, ["24/12/2027 18h"]]);
  expect(storedRecords("draft:")).toMatchObject([{ body: "Waiting" }]);
});

test("notifications that are permitted but switched off count as denied", async () => {
  phone.notificationPermission = "switched off";
  await chooseReminders("daily");
  expect([useReminders.getState().isDenied, scheduled()]).toEqual([true, []]);
});
