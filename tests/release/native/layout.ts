/**
 * A rough flexbox: enough for lists to know what is in view, and for each control to have a place
 * of its own. It does not judge how a screen looks.
 */
export const SCREEN = { width: 390, height: 844 };

export const isScroller = ({ name }) => /ScrollView$/.test(name);
export const textOf = (node) => node.props.text ?? node.children.map(textOf).join("");

const length = (value, whole) =>
  typeof value === "string" ? (parseFloat(value) * whole) / 100 || undefined : (value ?? undefined);

function edges(props, kind) {
  const side = (name, axis) => Number(props[kind + name] ?? props[kind + axis] ?? props[kind]) || 0;
  const [left, top] = [side("Left", "Horizontal"), side("Top", "Vertical")];
  const [right, bottom] = [side("Right", "Horizontal"), side("Bottom", "Vertical")];
  return { left, top, across: left + right, down: top + bottom };
}

const isInFlow = ({ props }) => props.position !== "absolute" && props.display !== "none";
const takesChildsBox = ({ name, props }) =>
  props.display === "contents" || name === "RNGestureHandlerDetector";
const styleOf = (node) =>
  takesChildsBox(node) && node.children[0] ? styleOf(node.children[0]) : node.props;
const growth = (node) => Math.max(0, styleOf(node).flexGrow ?? styleOf(node).flex ?? 0);
/** It has only its share of the spare room, however much it holds. */
const hasNoBase = (node) =>
  styleOf(node).flex > 0 || (styleOf(node).flexShrink > 0 && growth(node) > 0);
const marginBelow = ({ props }) => Number(props.marginBottom) || 0;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function sizeOfText(node, room) {
  const { fontSize = 14, lineHeight = fontSize * 1.3, numberOfLines } = node.props;
  const widths = textOf(node)
    .split("\n")
    .map((line) => line.length * fontSize * 0.5);
  const lines = sum(widths.map((width) => Math.ceil(width / Math.max(room, fontSize)) || 1));
  return {
    width: Math.min(room, Math.max(...widths)),
    height: Math.min(lines, numberOfLines || Infinity) * lineHeight,
  };
}

function flowInColumn(node, room, height) {
  const { gap = 0, alignItems } = node.props;
  const children = node.children.filter(isInFlow);
  const sizes = children.map((child) => naturalSize(child, room));
  const shrinks = (child) => height !== undefined && hasNoBase(child);
  const bases = children.map((child, index) => (shrinks(child) ? 0 : sizes[index].height));
  const between = sum(children.map(marginBelow)) + gap * (children.length - 1);
  const spare = Math.max(0, (height ?? 0) - sum(bases) - between);
  const shares = sum(children.map(growth)) || 1;
  let y = 0;
  return children.map((child, index) => {
    const isCentred = alignItems === "center" || child.props.width !== undefined;
    const width = isCentred || height === undefined ? sizes[index].width : room;
    const box = { x: 0, y, width, height: bases[index] + (spare * growth(child)) / shares };
    if (alignItems === "center") box.x = (room - width) / 2;
    y += box.height + marginBelow(child) + gap;
    return { child, box };
  });
}

function flowInRows(node, room, height) {
  const { gap = 0, flexWrap } = node.props;
  const children = node.children.filter(isInFlow);
  const bases = children.map((it) => (hasNoBase(it) ? 0 : naturalSize(it, room).width));
  const spare = Math.max(0, room - sum(bases) - gap * (children.length - 1));
  const shares = sum(children.map(growth)) || 1;
  let [x, y, bottom] = [0, 0, 0];
  return children.map((child, index) => {
    const width = bases[index] + (spare * growth(child)) / shares;
    if (flexWrap === "wrap" && x > 0 && x + width > room + 1) [x, y] = [0, bottom + gap];
    const stretches = height !== undefined && flexWrap !== "wrap" && !child.props.height;
    const box = { x, y, width, height: stretches ? height : naturalSize(child, width).height };
    x += width + gap;
    bottom = Math.max(bottom, y + box.height);
    return { child, box };
  });
}

const flow = (node, room, height) =>
  (node.props.flexDirection === "row" ? flowInRows : flowInColumn)(node, room, height);

function naturalSize(node, outerRoom) {
  if (node.natural?.outerRoom === outerRoom) return node.natural;
  const { props } = node;
  const padding = edges(props, "padding");
  const ownWidth = length(props.width ?? props.flexBasis, outerRoom);
  const room = (ownWidth ?? outerRoom) - padding.across;
  const boxes =
    node.name === "RCTText"
      ? [{ x: 0, y: 0, ...sizeOfText(node, room) }]
      : flow(node, room).map(({ child, box }) => ({
          ...box,
          height: box.height + marginBelow(child),
        }));
  const width = ownWidth ?? Math.max(0, ...boxes.map((it) => it.x + it.width)) + padding.across;
  const height =
    length(props.height, 0) ??
    (props.aspectRatio
      ? (ownWidth ?? outerRoom) / props.aspectRatio
      : Math.max(0, ...boxes.map((it) => it.y + it.height)) + padding.down);
  node.natural = {
    outerRoom,
    width: Math.max(width, length(props.minWidth, outerRoom) ?? 0),
    height: Math.max(height, length(props.minHeight, 0) ?? 0),
  };
  return node.natural;
}

/** Gives the view of each node its `frame`, within its parent's. */
export function layOut(node, frame) {
  node.view.frame = frame;
  if (node.name === "RCTText") return;
  const padding = edges(node.props, "padding");
  const room = frame.width - padding.across;
  if (isScroller(node)) {
    for (const content of node.children) {
      const { width, height } = naturalSize(content, room);
      const least = growth(content) > 0 ? frame.height : 0;
      const size = node.props.horizontal
        ? { width, height: frame.height }
        : { width: room, height: Math.max(height, least) };
      layOut(content, { x: 0, y: 0, ...size });
    }
    return;
  }
  for (const { child, box } of flow(node, room, frame.height - padding.down))
    layOut(child, { ...box, x: box.x + padding.left, y: box.y + padding.top });
  for (const child of node.children.filter((it) => !isInFlow(it))) {
    const { left, top, width, height } = child.props;
    layOut(child, {
      x: length(left, frame.width) ?? 0,
      y: length(top, frame.height) ?? 0,
      width: length(width, frame.width) ?? frame.width,
      height: length(height, frame.height) ?? frame.height,
    });
  }
}
