/** Built-in toy pictures: stored id, then the title it brings. Ids must never change. */
export const TOYS = {
  bicycle: "Bicycle",
  "teddy-bear": "Teddy bear",
  doll: "Doll",
  "building-bricks": "Building bricks",
  automobile: "Toy car",
  "video-game": "Games console",
  "soccer-ball": "Football",
  locomotive: "Train set",
  robot: "Robot",
  "artist-palette": "Paints",
  books: "Books",
  guitar: "Guitar",
  "kick-scooter": "Scooter",
  "t-rex": "Dinosaur",
  unicorn: "Unicorn",
  "puzzle-piece": "Jigsaw",
  "dolls-house": "Doll's house",
  "roller-skate": "Roller skates",
  skateboard: "Skateboard",
  "dog-face": "Puppy",
} as const;

export type ToyId = keyof typeof TOYS;

const PLURAL: ToyId[] = ["artist-palette", "books", "building-bricks", "roller-skate"];

/** As a letter asks for it: "a bicycle", "some books". */
export const toyPhrase = (toy: ToyId) =>
  `${PLURAL.includes(toy) ? "some" : "a"} ${TOYS[toy].toLowerCase()}`;

export const TOY_IDS = Object.keys(TOYS) as ToyId[];

/** A toy takes the place of a file name in a wish's `picturePath`. */
export const toyPicture = (toy: ToyId) => `toy:${toy}`;

const TOYS_BY_PICTURE = new Map<string | null, ToyId>(TOY_IDS.map((toy) => [toyPicture(toy), toy]));

export const toyOf = (picturePath: string | null) => TOYS_BY_PICTURE.get(picturePath);
