import type * as Library from "expo-web-browser";

import type { Faked } from "./faked";
import { codedError, isAndroid, phone, setAppState } from "./phone";

type Fake = Faked<typeof Library>;

export const openBrowserAsync: Fake["openBrowserAsync"] = async (address) => {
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
};

export const dismissBrowser: Fake["dismissBrowser"] = () => {
  if (isAndroid) return undefined;
  return phone.closePage
    ? Promise.resolve(phone.closePage("dismiss"))
    : Promise.reject(codedError("ERR_WEB_BROWSER_NOT_OPEN"));
};
