import { dismissBrowser, openBrowserAsync } from "expo-web-browser";

/** Settles when the page is closed on iOS, and as soon as it opens elsewhere. */
export async function openInAppBrowser(address: string) {
  await openBrowserAsync(address, { windowFeatures: { noopener: true, noreferrer: true } });
}

/** Only iOS can do this; it rejects if the page has just closed by itself. */
export const closeInAppBrowser = () => Promise.resolve(dismissBrowser()).catch(() => undefined);
