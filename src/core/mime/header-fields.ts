import { trimAsciiWhitespace } from './header-syntax';

/** The second form is a fold that the sender did not indent. */
const FOLD = /\r?\n[ \t]?/g;

/** The fields of one header. Most are never read, so a value is extracted only on request. */
export class HeaderFields {
  /**
   * `text` holds one character per byte. The field with the lower-case name `names[index]` starts
   * at `offsets[index]`, and ends at the next offset or at the end of `text`.
   */
  constructor(
    private readonly text: string,
    private readonly names: readonly string[],
    private readonly offsets: readonly number[],
  ) {}

  hasField(name: string): boolean {
    return this.names.includes(name);
  }

  /** Returns the first value of the field, unfolded, trimmed and undecoded, or an empty string. */
  getValue(name: string): string {
    const index = this.names.indexOf(name);
    return index === -1 ? '' : this.readValue(index);
  }

  getValues(name: string): string[] {
    const values: string[] = [];
    let index = this.names.indexOf(name);
    while (index !== -1) {
      values.push(this.readValue(index));
      index = this.names.indexOf(name, index + 1);
    }
    return values;
  }

  private readValue(index: number): string {
    const { text, offsets } = this;
    const valueOffset = text.indexOf(':', offsets[index]) + 1;
    const value = trimAsciiWhitespace(text.slice(valueOffset, offsets[index + 1]));
    return value.includes('\n') ? value.replace(FOLD, ' ') : value;
  }
}
