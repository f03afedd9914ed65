/** The native classes of expo-file-system and expo-image-manipulator, over the Jest fakes. */
import { ignore } from "./boundary";
import * as files from "../../jest/fakes/fileSystem";
import { ImageManipulator } from "../../jest/fakes/imageManipulator";

/** Long enough for a person to act between two pictures. */
const RENDER_MS = 200;

export function fileSystem(engine, { blocking, promised }) {
  const fakeOf = ({ uri, isDirectory }) =>
    isDirectory ? new files.Directory(uri.replace(/\/$/, "")) : new files.File(uri);
  const bytesInside = async (reading) => engine.Uint8Array.from(await reading);

  class Entry {
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {}
    get exists() {
      return fakeOf(this).exists;
    }
    get size() {
      return fakeOf(this).size;
    }
    create(options) {
      blocking(() => fakeOf(this).create(options))();
    }
    delete() {
      blocking(() => fakeOf(this).delete())();
    }
    copySync(target, options) {
      blocking(() => fakeOf(this).copySync(fakeOf(target), options))();
    }
    moveSync(target) {
      blocking(() => fakeOf(this).moveSync(fakeOf(target)))();
      this.uri = target.uri;
    }
    copy(target, options) {
      return promised(() => this.copySync(target, options))();
    }
    move(target) {
      return promised(() => this.moveSync(target))();
    }
  }

  class FileSystemFile extends Entry {
    open(mode) {
      const handle = blocking(() => fakeOf(this).open(mode))();
      const readBytes = handle.readBytes.bind(handle);
      return Object.assign(handle, { readBytes: promised((it) => bytesInside(readBytes(it))) });
    }
  }

  class FileSystemDirectory extends Entry {
    isDirectory = true;
    listAsRecords() {
      return blocking(() => fakeOf(this).list())().map((entry) => ({
        uri: entry.uri,
        isDirectory: entry instanceof files.Directory,
      }));
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemUploadTask: ignore,
    FileSystemDownloadTask: ignore,
    documentDirectory: `${files.Paths.document.uri}/`,
    cacheDirectory: `${files.Paths.cache.uri}/`,
    get availableDiskSpace() {
      return files.Paths.availableDiskSpace;
    },
  };
}

export function imageManipulator({ engine, tree }, { blocking, promised }) {
  const imageRef = (fake) =>
    Object.assign(new engine.expo.SharedRef(), {
      fake,
      nativeRefType: "image",
      __expo_shared_object_id__: tree.sharedImages.push(fake),
      width: fake.width,
      height: fake.height,
      release: () => fake.release(),
      saveAsync: promised((options) => fake.saveAsync(options)),
    });

  function manipulate(source, options) {
    const fake = ImageManipulator.manipulate(source.fake ?? source, options);
    // A failure is reported by `renderAsync`, which comes later here than in Jest.
    fake.task.catch(ignore);
    const context = {
      release: () => fake.release(),
      renderAsync: promised(async () => imageRef(await fake.renderAsync()), RENDER_MS),
    };
    for (const step of ["rotate", "crop", "resize", "reset"]) {
      context[step] = blocking((how) => {
        fake[step](how).task.catch(ignore);
        return context;
      });
    }
    return context;
  }

  return { manipulate: blocking(manipulate) };
}
