/** An in-memory subset of expo-file-system, for `jest.mock`. */

type PathSegment = string | { uri: string };

/** Contents by URI. A directory's content is null. */
export const entries = new Map<string, string | Uint8Array | null>();

export const Paths = { document: 'file:///documents', cache: { uri: 'file:///cache' } };

class Entry {
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return entries.has(this.uri);
  }

  create() {
    entries.set(this.uri, null);
  }
}

export class File extends Entry {
  write(content: string | Uint8Array) {
    entries.set(this.uri, content);
  }

  delete() {
    if (!entries.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async move(destination: File) {
    entries.set(destination.uri, entries.get(this.uri) ?? null);
    this.delete();
  }
}

export class Directory extends Entry {
  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const childUris = [...entries.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return childUris.map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    entries.delete(this.uri);
  }
}
