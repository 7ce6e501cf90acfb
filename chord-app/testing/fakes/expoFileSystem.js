// expo-file-system's File, Directory and Paths over a disk in memory.
import { isUtf8 } from 'node:buffer';

const CACHE = '/app/cache';
const MAX_NAME_BYTES = 255;

const files = new Map();
const directories = new Set();

/** What tests see and set: files by their decoded paths, and whether writes fail. */
export const fakeDisk = {
  files,
  isFull: false,
  pathsUnder: (folder) =>
    [...files.keys()].filter((path) => path.startsWith(`${CACHE}/${folder}/`)),
  read: (uri) => files.get(pathOf(uri)),
  /** The system may empty the cache at any time. */
  purgeCache: () => removeTree(CACHE),
  reset() {
    this.isFull = false;
    this.purgeCache();
  },
};

function removeTree(root) {
  for (const entries of [files, directories]) {
    [...entries.keys()]
      .filter((path) => path === root || path.startsWith(`${root}/`))
      .forEach((path) => entries.delete(path));
  }
}

// Android reads a URI with java.net.URI, which refuses these characters unless they are encoded.
function pathOf(uri) {
  if (!uri.startsWith('file:///')) throw new Error(`URI is not absolute: ${uri}`);
  if (/[[\]^|{}` ]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return decodeURIComponent(uri.slice('file://'.length).replace(/[?#].*/, '')).replace(/\/$/, '');
}

// As in Paths.join: the first part is taken as a URI, and the rest are only partly encoded.
function join([first, ...rest]) {
  const names = rest.map((name) => name.replace(/[%\\\s?#]/g, encodeURIComponent));
  return [(first.uri ?? first).replace(/\/$/, ''), ...names].join('/');
}

const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));
const isDirectory = (path) => path === CACHE || directories.has(path);

function makeRoomFor(path, intermediates) {
  if (!path.startsWith(`${CACHE}/`)) throw new Error(`Missing 'WRITE' permission for ${path}`);
  if (Buffer.byteLength(path.split('/').pop()) > MAX_NAME_BYTES) throw new Error('Name too long');
  if (isDirectory(parentOf(path))) return;
  if (!intermediates) throw new Error(`No such file or directory: ${parentOf(path)}`);
  makeRoomFor(parentOf(path), true);
  directories.add(parentOf(path));
}

class Entry {
  delete() {
    if (!this.exists) throw new Error('Unable to delete file or directory: path does not exist');
    removeTree(pathOf(this.uri));
  }
}

/** The system's file picker. It gives a copy of `content` (text or bytes), or is cancelled. */
export const fakePicker = { content: null };

export class File extends Entry {
  static async pickFileAsync() {
    if (fakePicker.content === null) return { result: null, canceled: true };
    const result = new File(Paths.cache, 'picked');
    result.write(fakePicker.content);
    return { result, canceled: false };
  }

  constructor(...parts) {
    super();
    this.uri = join(parts);
  }

  get exists() {
    return files.has(pathOf(this.uri));
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error('Unable to create file: it already exists');
    makeRoomFor(pathOf(this.uri), intermediates);
    files.set(pathOf(this.uri), new Uint8Array(0));
  }

  write(content) {
    const bytes = typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;
    if (!ArrayBuffer.isView(bytes)) throw new TypeError('Expected a Uint8Array');
    if (!this.exists) this.create();
    if (fakeDisk.isFull) throw new Error('No space left on device');
    files.set(pathOf(this.uri), bytes.slice());
  }

  get size() {
    return fakeDisk.read(this.uri)?.length ?? 0;
  }

  // As on iOS, bytes that are not UTF-8 are an error. As on Android, a byte order mark stays.
  async text() {
    const bytes = Buffer.from(await this.bytes());
    if (!isUtf8(bytes)) throw new Error('The text encoding of the file cannot be determined');
    return bytes.toString();
  }

  async bytes() {
    if (!this.exists) throw new Error(`No such file or directory: ${this.uri}`);
    return fakeDisk.read(this.uri).slice();
  }
}

export class Directory extends Entry {
  constructor(...parts) {
    super();
    this.uri = `${join(parts)}/`;
  }

  get exists() {
    return isDirectory(pathOf(this.uri));
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Unable to create directory: it exists');
    makeRoomFor(pathOf(this.uri), intermediates);
    directories.add(pathOf(this.uri));
  }
}

export const Paths = { cache: new Directory(`file://${CACHE}`) };
