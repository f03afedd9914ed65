/** Turns a place in a minified bundle into one in the source, if the export has source maps. */
import { existsSync, readFileSync } from "node:fs";
import { SourceMap } from "node:module";

const maps = new Map();

/** `line` and `column` count from 0. */
export function sourcePlace(bundle, line, column) {
  const file = `${bundle}.map`;
  if (!maps.has(file))
    maps.set(file, existsSync(file) && new SourceMap(JSON.parse(readFileSync(file, "utf8"))));
  const map = maps.get(file);
  if (!map) return undefined;
  // Each module has a line to itself, but the function around it has no entry.
  const entry = [column, Number.MAX_SAFE_INTEGER]
    .map((at) => map.findEntry(line, at))
    .find((it) => it.generatedLine === line && it.originalSource);
  if (!entry) return undefined;
  return { file: entry.originalSource.replace(/^\//, ""), line: entry.originalLine + 1 };
}

export const withSourcePlaces = (stack) =>
  stack.replace(/(\/[^\s()]+\.js):(\d+):(\d+)/g, (whole, bundle, line, column) => {
    const place = sourcePlace(bundle, line - 1, column - 1);
    return place ? `${place.file}:${place.line}` : whole;
  });
