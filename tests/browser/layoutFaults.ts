/** Opens the preview as a phone with that text size setting would show it. */
export async function openWithTextScale(page, address, scale) {
  // A browser always reports a scale of 1 to the app.
  await page.route("**/*.js", async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replaceAll("fontScale:1,", `fontScale:${scale},`);
    await route.fulfill({ body, contentType: "text/javascript" });
  });
  await page.goto(address);
  await page.evaluate(enlargeText, scale);
}

/** Runs inside the page, and keeps to each text's own cap. */
export function enlargeText(scale) {
  const done = new WeakSet();
  const capOf = (element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    for (let fiber = element[fiberKey], up = 0; fiber && up < 8; fiber = fiber.return, up += 1) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) return 1;
      if (props.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return scale;
  };
  const enlarge = () => {
    for (const element of document.querySelectorAll('[dir="auto"]')) {
      if (done.has(element)) continue;
      done.add(element);
      const factor = Math.min(scale, capOf(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  };
  new MutationObserver(enlarge).observe(document.body, { childList: true, subtree: true });
  enlarge();
}

/** Runs inside the page. */
export function findLayoutFaults() {
  const faults = [];
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const all = (selector) => [...document.querySelectorAll(selector)].filter(isShown);
  const nameOf = (element) => element.ariaLabel || element.textContent.slice(0, 40);

  const CONTROLS =
    "button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=link]";
  const controls = all(CONTROLS);
  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) faults.push(`small target: ${nameOf(control)}`);
    if (!nameOf(control)) faults.push(`no name: ${control.outerHTML.slice(0, 80)}`);
  }

  // A card previews its note in one line, and its label ends with the whole note.
  const isNotePreview = (text) =>
    getComputedStyle(text).textOverflow === "ellipsis" &&
    text.closest(CONTROLS)?.ariaLabel?.endsWith(`, ${text.textContent}`);
  const overflows = (text) => text.scrollWidth > text.clientWidth + 1 && !isNotePreview(text);

  const texts = all('div[dir="auto"]');
  for (const element of [...controls, ...texts]) {
    let { left, right, top, bottom } = element.getBoundingClientRect();
    if (texts.includes(element) && overflows(element)) {
      faults.push(`text overflows: ${nameOf(element)}`);
    }
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, position } = getComputedStyle(parent);
      const box = parent.getBoundingClientRect();
      const scrolls = /auto|scroll/.test(overflowY);
      // Whatever is in a scrolling area is in reach, if that area shows enough to be used.
      if (scrolls && box.height < 96) faults.push(`no room to scroll to: ${nameOf(element)}`);
      if (scrolls) ({ top, bottom } = box);
      const isCutAcross = overflowX !== "visible" && (left < box.left - 1 || right > box.right + 1);
      const isCutDown = overflowY !== "visible" && (top < box.top - 1 || bottom > box.bottom + 1);
      if (isCutAcross || isCutDown) faults.push(`clipped: ${nameOf(element)}`);
      if (position === "fixed") break;
    }
    if (left < -1 || top < -1 || right > innerWidth + 1 || bottom > innerHeight + 1) {
      faults.push(`off screen: ${nameOf(element)}`);
    }
  }
  return controls.length > 0 ? [...new Set(faults)] : ["no controls were found"];
}
