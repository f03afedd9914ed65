import { transformSync } from "@babel/core";

import trimIndexFiles from "@/scripts/trimIndexFiles";

const libraries = { toys: { indexes: ["src"], names: ["kite"], requiredAs: "Toys" } };

const built = (file, code) =>
  transformSync(code, {
    filename: `/app/${file}`,
    configFile: false,
    plugins: [[trimIndexFiles, { libraries }]],
  }).code;

test("an index keeps the listed names, and whatever it does by itself", () => {
  const index = `import "./start"; export { kite, drum } from "./a"; export { ball } from "./b";`;
  expect(built("node_modules/toys/src/index.js", index)).toBe(
    `import "./start";\nexport { kite } from "./a";`,
  );
});

test("listed names and other libraries are imported freely", () => {
  const code = `import toys, { kite } from "toys";\nimport { drum } from "band";`;
  expect(built("App.js", code)).toBe(code);
});

test.each([
  ["App.js", `import { drum } from "toys";`],
  ["App.js", `import * as all from "toys";`],
  ["App.js", `export { drum } from "toys";`],
  ["App.js", `export * from "toys";`],
  ["App.js", `const { drum } = require("toys");`],
  ["node_modules/toys/src/box/lid.js", `import { drum } from "..";`],
  ["node_modules/toys/src/lid.js", `import { drum } from "./index.js";`],
  ["node_modules/band/play.js", `Toys = require("toys"); Toys?.drum();`],
])("the build fails rather than ship without what is used: %s, %s", (file, code) => {
  expect(() => built(file, code)).toThrow(/Add "(drum|\*)" to toys/);
});
