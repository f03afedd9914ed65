import { codedError, isAndroid, phone, setAppState } from "./phone";

export async function openBrowserAsync(address) {
  if (!isAndroid && !/^https?:/.test(address)) throw codedError("ERR_WEB_BROWSER_INVALID_URL");
  phone.openedPages.push(address);
  if (isAndroid) {
    setAppState("background");
    return { type: "opened" };
  }
  return new Promise((resolve) => {
    phone.closePage = (type) => {
      phone.closePage = null;
      resolve({ type });
    };
  });
}

export function dismissBrowser() {
  if (isAndroid) return undefined;
  return phone.closePage
    ? Promise.resolve(phone.closePage("dismiss"))
    : Promise.reject(codedError("ERR_WEB_BROWSER_NOT_OPEN"));
}
