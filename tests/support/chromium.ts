import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

const found =
  process.env.CHROMIUM_PATH ??
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!found) throw new Error("Install Chromium, or set CHROMIUM_PATH.");

export const LAUNCH_OPTIONS = {
  executablePath: found,
  args: ["--disable-gpu", "--disable-quic", "--disable-background-networking"],
};

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
