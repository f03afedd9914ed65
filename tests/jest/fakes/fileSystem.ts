import type * as Library from "expo-file-system";

import type { Faked } from "./faked";
import { diskOperation, diskRemoval, hasFaultStruck, phone } from "./phone";

class Entry {
  uri: string;
  path: string;
  name: string;

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
    // An address from before the container moved leads nowhere.
    this.path = this.uri.replace(phone.container, "");
    this.name = this.uri.split("/").at(-1);
  }
}

export class File extends Entry implements Faked<Library.File> {
  get exists() {
    return phone.files.has(this.path);
  }

  get size() {
    return phone.files.get(this.path)?.length ?? 0;
  }

  delete() {
    if (!this.exists) throw new Error("Unable to delete file or directory: path does not exist");
    diskRemoval(this.path);
    phone.files.delete(this.path);
  }

  requirePlace(target, overwrite) {
    if (!this.exists) throw new Error("Source does not exist");
    if (target.exists && !overwrite) throw new Error("Destination already exists");
    if (!phone.folders.has(target.path.replace(/\/[^/]+$/, "")))
      throw new Error("Destination folder does not exist");
  }

  copySync(target, { overwrite = false } = {}) {
    this.requirePlace(target, overwrite);
    diskOperation();
    phone.files.set(target.path, phone.files.get(this.path));
  }

  moveSync(target) {
    this.copySync(target);
    phone.files.delete(this.path);
    Object.assign(this, target);
  }

  async copy(target) {
    this.copySync(target);
  }

  async move(target) {
    this.moveSync(target);
  }

  open() {
    if (!this.exists) throw new Error("Unable to open file handle");
    const bytes = phone.files.get(this.path);
    phone.openHandles += 1;
    return {
      offset: 0,
      async readBytes(length) {
        if (length < 0) throw new Error("Negative length");
        return Uint8Array.from(bytes.subarray(this.offset, this.offset + length));
      },
      close: () => (phone.openHandles -= 1),
    };
  }
}

export class Directory extends Entry implements Faked<Library.Directory> {
  get exists() {
    return phone.folders.has(this.path);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("Directory already exists");
    phone.folders.add(this.path);
  }

  list() {
    if (!this.exists) throw new Error("Directory does not exist");
    return [...phone.files.keys()]
      .filter((path) => path.startsWith(`${this.path}/`))
      .map((path) => new File(phone.container + path));
  }
}

export const FileMode = { ReadOnly: "r" } satisfies Faked<typeof Library.FileMode>;

export const Paths = {
  get document() {
    return new Directory(`${phone.container}documents`);
  },
  get cache() {
    return new Directory(`${phone.container}cache`);
  },
  get availableDiskSpace() {
    return hasFaultStruck() && phone.fault.mode === "full" ? 0 : 2 ** 33;
  },
} satisfies Partial<Record<keyof typeof Library.Paths, Directory | number>>;

let scratchCount = 0;

/** How the picker and the manipulator leave their output. */
export function writeToCache(folder, extension, bytes) {
  diskOperation();
  scratchCount += 1;
  const path = `cache/${folder}/${scratchCount}.${extension}`;
  phone.folders.add(`cache/${folder}`);
  phone.files.set(path, bytes);
  return phone.container + path;
}
