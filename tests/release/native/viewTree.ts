/**
 * Fabric's side of React. A node is one immutable revision of a view; the view keeps what lasts:
 * its place in the tree that is showing, its frame and how far it has scrolled.
 */
import { ignore, ignoring } from "./boundary";
import { layOut, SCREEN } from "./layout";

export const ROOT_TAG = 1;
const [DISCRETE, DEFAULT] = [2, 32];
const [UNRELATED, CONTAINS, CONTAINED_BY] = [1, 8, 16];
const NO_FRAME = { x: 0, y: 0, width: 0, height: 0 };

const newView = (tag, handle) => ({ tag, handle, frame: NO_FRAME, scrolled: 0 });

export class ViewTree {
  root = { name: "Root", props: {}, children: [], view: newView(ROOT_TAG, null) };
  /** The views that are mounted, by tag and in the order of the tree. */
  views = new Map();
  /** The decoded pictures that a view can be given, by their id less one. */
  sharedImages = [];
  /** Those on the screen now, by their identifier. */
  fingers = new Map();
  commits = 0;
  laidOutRoot = null;
  priority = DEFAULT;
  onCommand = ignore;
  tellWorklets = ignore;

  constructor(loop) {
    this.loop = loop;
  }

  layOutIfChanged() {
    if (this.laidOutRoot === this.root) return;
    this.laidOutRoot = this.root;
    this.views = new Map();
    const mount = (node, parent) => {
      this.views.set(node.view.tag, Object.assign(node.view, { node, parent }));
      for (const child of node.children) mount(child, node.view);
    };
    mount(this.root, null);
    layOut(this.root, { x: 0, y: 0, ...SCREEN });
  }

  /** The mounted view that JavaScript asks about, laid out. */
  viewOf(reference) {
    if (this.laidOutRoot !== this.root) this.loop.offTheClock(() => this.layOutIfChanged());
    return this.views.get(reference?.view?.tag ?? reference);
  }

  /** Its frame on the screen or, given an ancestor, within that. */
  frameOf(view, ancestor = null) {
    const frame = { ...view.frame };
    for (let above = view.parent; above && above !== ancestor; above = above.parent) {
      frame.x += above.frame.x;
      frame.y += above.frame.y - (ancestor ? 0 : above.scrolled);
    }
    return frame;
  }

  send(view, event, payload = {}, isDiscrete = false) {
    this.tellWorklets(view, event, payload);
    this.loop.post(() => {
      this.priority = isDiscrete ? DISCRETE : DEFAULT;
      this.handleEvent(view.handle, event, { target: view.tag, ...payload });
      this.priority = DEFAULT;
    });
  }

  measuring() {
    const measured = (reference, ancestor) => {
      const view = this.viewOf(reference);
      const { x, y, width, height } = view ? this.frameOf(view, ancestor) : NO_FRAME;
      return [x, y, width, height];
    };
    return {
      measure: (node, answer) => {
        const [pageX, pageY, width, height] = measured(node);
        answer(node.view.frame.x, node.view.frame.y, width, height, pageX, pageY);
      },
      measureInWindow: (node, answer) => answer(...measured(node)),
      measureLayout: (node, other, fail, answer) =>
        this.viewOf(node) ? answer(...measured(node, this.viewOf(other))) : fail(),
      getBoundingClientRect: (node) => measured(node),
      setNativeProps: ignore,
    };
  }

  /** `nativeFabricUIManager` */
  manager() {
    const clone = ({ name, props, view }, children, changes) => ({
      name,
      props: changes ? { ...props, ...changes } : props,
      children: [...children],
      view,
    });
    return {
      ...this.measuring(),
      ...ignoring("sendAccessibilityEvent setIsJSResponder configureNextLayoutAnimation"),
      unstable_DiscreteEventPriority: DISCRETE,
      unstable_ContinuousEventPriority: 8,
      unstable_DefaultEventPriority: DEFAULT,
      unstable_IdleEventPriority: 2 ** 28,
      unstable_getCurrentEventPriority: () => this.priority,
      registerEventHandler: (handleEvent) => (this.handleEvent = handleEvent),
      createNode: (tag, name, _rootTag, props, handle) => ({
        name,
        props: props ?? {},
        children: [],
        view: newView(tag, handle),
      }),
      cloneNodeWithNewProps: (node, changes) => clone(node, node.children, changes),
      cloneNodeWithNewChildren: (node, children = []) => clone(node, children),
      cloneNodeWithNewChildrenAndProps: (node, ...rest) =>
        clone(node, rest.length > 1 ? rest[0] : [], rest.at(-1)),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_rootTag, children) => {
        this.root = clone(this.root, children);
        this.commits += 1;
      },
      findShadowNodeByTag_DEPRECATED: (tag) => this.viewOf(tag)?.node,
      dispatchCommand: (node, command, parts) => this.onCommand(node.view, command, parts),
    };
  }

  /** `NativeDOMCxx`, behind the methods of a ref. */
  dom() {
    return {
      ...this.measuring(),
      linkRootNode: (_rootTag, handle) => {
        this.root.view.handle = handle;
        return this.root;
      },
      compareDocumentPosition: (node, other) => {
        const isWithin = (view, outer) => view && (view === outer || isWithin(view.parent, outer));
        const [one, another] = [this.viewOf(node), this.viewOf(other)];
        if (one === another) return 0;
        return isWithin(another, one)
          ? CONTAINED_BY
          : isWithin(one, another)
            ? CONTAINS
            : UNRELATED;
      },
      isConnected: (node) => this.viewOf(node) !== undefined,
      getParentNode: (node) => this.viewOf(node)?.parent?.handle,
      getChildNodes: (node) => this.viewOf(node)?.node.children.map((it) => it.view.handle) ?? [],
    };
  }
}
