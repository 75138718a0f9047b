const MAGIC = 0x4344474b; // "KGDC", little-endian.
const FORMAT_VERSION = 1;
const WORD_SIZE = 4;

/** Multiplies a stored one-byte cost, in tenths of a nat, into an engine cost. */
export const STORED_COST_SCALE = 10;

interface ArrayType<View> {
  BYTES_PER_ELEMENT: number;
  new (buffer: ArrayBuffer, byteOffset: number, length: number): View;
}

/** Returns a dictionary file's sections in order, as views that copy nothing. */
export class SectionReader {
  private offset = 0;

  constructor(private readonly buffer: ArrayBuffer) {
    if (this.readInteger() !== MAGIC) {
      throw new Error('Dictionary file does not start with "KGDC"');
    }
    const version = this.readInteger();
    if (version !== FORMAT_VERSION) {
      throw new Error(
        `Dictionary format version is ${version}, expected ${FORMAT_VERSION}`,
      );
    }
  }

  readSection<View>(Type: ArrayType<View>): View {
    const byteLength = this.readInteger();
    const byteOffset = this.advance(
      Math.ceil(byteLength / WORD_SIZE) * WORD_SIZE,
    );
    return new Type(
      this.buffer,
      byteOffset,
      byteLength / Type.BYTES_PER_ELEMENT,
    );
  }

  private readInteger(): number {
    return new DataView(this.buffer).getUint32(this.advance(WORD_SIZE), true);
  }

  private advance(byteCount: number): number {
    const start = this.offset;
    this.offset += byteCount;
    if (this.offset > this.buffer.byteLength) {
      throw new Error(
        `Dictionary file is truncated: ${this.buffer.byteLength} bytes, expected at least ${this.offset}`,
      );
    }
    return start;
  }
}
