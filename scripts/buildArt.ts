/** Writes the app icons, and the in-app art as SVG text that needs no loading. */
import { writeFileSync } from "node:fs";
import sharp from "sharp";
import svgpath from "svgpath";

import { AVATARS } from "@/src/domain/avatars";
import { TOY_IDS } from "@/src/domain/toys";

import * as art from "./drawings";
import { familyPostbox } from "./postboxDrawing";
import { toyDrawing } from "./toyDrawings";

// iOS's SVG renderer is reported to misdraw minified arcs, so paths are rewritten as curves.
const withCurves = (drawing: string) =>
  drawing.replace(/(?<= d=")[^"]+/g, (path) =>
    svgpath(path).unarc().rel().round(2).toString().replace(/\b0\./g, "."),
  );

function writeSet(name: string, drawings: Record<string, string>) {
  const portable = Object.entries(drawings).map(([id, drawing]) => [id, withCurves(drawing)]);
  writeFileSync(`assets/art/${name}.json`, JSON.stringify(Object.fromEntries(portable), null, 2));
}

const setOf = <Id extends string>(ids: Id[], draw: (id: Id) => string) =>
  Object.fromEntries(ids.map((id) => [id, draw(id)]));

const render = (body: string, side: number) =>
  sharp(Buffer.from(art.svg(side, side, art.placed(body, 0, 0, side / 100))));

async function main() {
  writeSet("avatars", setOf(Object.keys(AVATARS), art.emoji));
  writeSet("toys", setOf(TOY_IDS, toyDrawing));
  writeSet("launch", { logo: art.svg(100, 100, art.appIcon), postbox: art.emoji("postbox") });
  writeSet("scenes", {
    wishes: art.emoji("wrapped-gift"),
    locked: art.emoji("locked"),
    activity: art.emoji("scissors"),
    kindness: art.emoji("red-heart"),
    joke: art.emoji("face-with-tears-of-joy"),
    snowyNight: art.svg(360, 260, art.snowyNight),
  });
  writeSet("seal", {
    wax: art.svg(100, 100, art.waxStamp),
    softWax: art.svg(100, 100, art.softWax),
    hand: art.emoji("backhand-index-pointing-left"),
    trim: art.svg(360, 10, art.paperTrim),
    envelopeBack: art.svg(240, 160, art.envelope.back),
    envelopePocket: art.svg(240, 160, art.envelope.pocket),
    envelopeFlap: art.svg(240, 160, art.envelope.flap),
  });
  writeSet("postbox", {
    top: art.svg(200, 300, familyPostbox.top),
    front: art.svg(200, 300, familyPostbox.front),
  });

  const mark = art.placed(art.sealedEnvelope, 26, 34, 0.2);
  const silhouette = `<path d="M10 22H90L50 54ZM8 30L50 63L92 30V78H8Z" fill="#FFFFFF"/>`;
  await render(art.appIcon, 1024).removeAlpha().toFile("assets/images/icon.png");
  await render(art.appIcon, 48).toFile("assets/images/favicon.png");
  await render(mark, 1024).toFile("assets/images/mark.png");
  await render(silhouette, 96).toFile("assets/images/notification.png");
}

void main();
