// Imported first: the fakes read it as they load, so each platform has a process of its own.
globalThis.pretendPlatform = process.env.PRETEND_PLATFORM;
