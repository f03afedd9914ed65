/** The shortest way to each screen, and to each state of one that has other controls. */
import { pickMany } from "./pictureSteps";
import { catalogue } from "../support/drawnPictures";

const PAGE = catalogue();

const WISHES = [
  { title: "Bike", favourite: true, link: "https://shop.example/bike", picturePath: "toy:bicycle" },
  { title: "My wish 2", picturePath: "page.webp" },
  { title: "Drum", note: "A loud one" },
];

const FAMILY = [
  { nickname: "Pip", draft: "Dear Santa, I can swim.", wishes: WISHES, pastLetters: 1 },
  { nickname: "Juno", draft: "Hello Santa", wishes: WISHES, sealed: true },
  { nickname: "Ola" },
];

/** A step is a button's name, `[name, role]`, or something to do. */
const from = (query, steps) => async (app) => {
  const picture = await PAGE;
  await app.open(FAMILY, query, { "page.webp": picture, "page.thumb.webp": picture });
  for (const step of steps)
    await (typeof step === "function" ? step(app) : app.tap(...[step].flat()));
};
const inDecember = (...steps) => from("?today=2027-12-20", steps);
const nextYear = (...steps) => from("?today=2028-11-20", steps);
const asParent = (...steps) => inDecember("Parent", "Unlock", ...steps);

const [PIP, JUNO, OLA] = [/^Pip, /, /^Juno, /, /^Ola, /];
const LETTER = ["Letter", "tab"];
const CALENDAR = ["Calendar", "tab"];
const type = (field, text) => (app) => app.field(field).fill(text);
const pick = (button) => async (app) => {
  await app.pick(button, await PAGE);
  await app.control("Turn and trim").waitFor();
};

const pickBadFiles = (count, until) => async (app) => {
  await pickMany(app, Array(count).fill(Buffer.from("a shopping list")));
  await app.control(until).waitFor();
};

export const SCENES = {
  welcome: async (app) => {
    await app.store({});
    await app.page.goto("/");
    await app.control("Privacy").waitFor();
  },
  privacy: asParent("Privacy"),
  picker: inDecember(),
  "picker a year on": nextYear(),
  "empty list": inDecember(OLA),
  list: inDecember(PIP),
  "wish menu": inDecember(PIP, "Move or delete Bike"),
  "delete question": inDecember(PIP, "Move or delete Bike", "Delete"),
  "toy box": inDecember(PIP, "Start with a toy"),
  "wish editor": inDecember(PIP, pick("Start with a picture")),
  "photos that failed": inDecember(OLA, pickBadFiles(2, "OK")),
  "too many photos": inDecember(PIP, pickBadFiles(98, "Add the first 97")),
  "leave question": inDecember(PIP, "Bike", type("Note", "Red"), "Back"),
  trim: inDecember(PIP, pick("Start with a picture"), "Turn and trim"),
  viewer: inDecember(PIP, "See the picture of Bike"),
  "locked tab": inDecember(PIP, CALENDAR),
  letter: inDecember(PIP, LETTER),
  review: inDecember(PIP, LETTER, "Review"),
  "empty review": inDecember(OLA, LETTER, "Review"),
  "review a year on": nextYear(PIP, LETTER, "Review"),
  "naming photos": inDecember(
    PIP,
    LETTER,
    "Review",
    "Name the photos",
    type("Name for My wish 2", "Kite"),
  ),
  prompt: inDecember(PIP, LETTER, "Review", "Seal"),
  wax: inDecember(PIP, LETTER, "Review", "Seal", "Unlock", (app) =>
    app.control("Press the seal").waitFor(),
  ),
  "sealed list": inDecember(JUNO),
  "kept letter": inDecember(JUNO, LETTER),
  countdown: inDecember(JUNO, ["Countdown", "tab"]),
  calendar: inDecember(JUNO, CALENDAR),
  door: inDecember(JUNO, CALENDAR, "Door 1"),
  "parent lock": inDecember("Parent", "Cancel"),
  dashboard: asParent(),
  "postbox form": asParent("Create Postbox", type("Nickname", "Kit")),
  "postbox detail": asParent(JUNO),
  "sealed letter": asParent(JUNO, /^Sealed letter, /),
  "delete postbox": asParent(JUNO, "Delete Postbox", type("Nickname", "Juno")),
  reminders: asParent("Reminders"),
  "next Christmas question": asParent("Start Next Christmas"),
  "dashboard after an early start": asParent("Start Next Christmas", "Start 2028", "Unlock"),
  "picker after an early start": asParent("Start Next Christmas", "Start 2028", "Unlock", "Lock"),
  "fresh lists question": nextYear(JUNO, "Start Christmas 2028", "Unlock"),
  "parent's viewer": asParent(PIP, "See the picture of Bike"),
  "delete all question": asParent("Delete All Data"),
};
