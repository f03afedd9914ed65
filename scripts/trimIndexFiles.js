/**
 * A Babel plugin. Metro ships all that a library's index file re-exports, used or not. In the index
 * files it is given, this keeps only the listed names, and it fails the build if any file that
 * ships, ours or a library's, imports another.
 */
const { dirname, posix, resolve, sep } = require("node:path");

const nameOf = (node) => node.name ?? node.value;

/** "library/src/hook" for that folder's index file, however the path is written. */
const placeOf = (path) =>
  path
    .replaceAll(sep, posix.sep)
    .replace(/.*\/node_modules\//, "")
    .replace(/(\/index)?(\.native)?\.[jt]sx?$|\/index$/, "");

module.exports = (_babel, { libraries }) => {
  const requiredAs = new Map(Object.entries(libraries).map(([name, it]) => [it.requiredAs, name]));
  const libraryAt = (place) =>
    Object.keys(libraries).find(
      (name) =>
        place === name || libraries[name].indexes.some((index) => place === `${name}/${index}`),
    );
  const keeps = (library, name) => name === "default" || libraries[library].names.includes(name);

  function check(path, library, name) {
    if (keeps(library, name)) return;
    throw path.buildCodeFrameError(`Add "${name}" to ${library} in babel.config.js.`);
  }

  function checkImport(path, { filename }) {
    const { value: source } = path.node.source;
    const library = libraryAt(
      source.startsWith(".") ? placeOf(resolve(dirname(filename), source)) : source,
    );
    if (!library) return;
    if (path.isExportAllDeclaration()) return check(path, library, "*");
    for (const { type, imported, local } of path.node.specifiers) {
      if (type.includes("Namespace")) check(path, library, "*");
      else if (type !== "ImportDefaultSpecifier") check(path, library, nameOf(imported ?? local));
    }
  }

  return {
    visitor: {
      ImportDeclaration: checkImport,
      ExportAllDeclaration(path, state) {
        if (!libraryAt(placeOf(state.filename))) checkImport(path, state);
      },
      CallExpression(path) {
        const library = path.node.callee.name === "require" && path.node.arguments[0]?.value;
        const keptAs = path.findParent((it) => it.isAssignmentExpression())?.node.left.name;
        if (libraries[library] && !(keptAs && keptAs === libraries[library].requiredAs))
          check(path, library, "*");
      },
      "MemberExpression|OptionalMemberExpression"(path) {
        const { object, property } = path.node;
        const library = object.name && requiredAs.get(object.name);
        if (library) check(path, library, nameOf(property));
      },
      ExportNamedDeclaration(path, state) {
        const { node } = path;
        if (!node.source || node.exportKind === "type") return;
        const library = libraryAt(placeOf(state.filename));
        if (!library) return checkImport(path, state);
        node.specifiers = node.specifiers.filter((it) => keeps(library, nameOf(it.exported)));
        if (node.specifiers.length === 0) path.remove();
      },
    },
  };
};
