/** Stands for a literal that exceeded the size limit and was read without being kept. */
interface DiscardedLiteral {
  discardedByteCount: number;
}

export type Literal = Uint8Array | DiscardedLiteral;

/** Atoms and quoted strings have one character per byte. NIL is null. */
export type ImapValue = string | null | Literal | ImapValue[];

/** One response as it was sent: `literals[i]` lies between `lines[i]` and `lines[i + 1]`. */
export interface RawResponse {
  lines: string[];
  literals: Literal[];
}

interface ContinuationResponse {
  type: 'continuation';
}

export interface StatusResponse {
  type: 'status';
  /** Null if the response is untagged. */
  tag: string | null;
  /** OK, NO, BAD, BYE or PREAUTH. */
  status: string;
  /** The upper-case name in square brackets, such as "UIDVALIDITY". */
  code: string | null;
  codeArguments: string[];
  text: string;
}

interface DataResponse {
  type: 'data';
  /** Upper case, such as "FETCH". */
  name: string;
  /** The number before the name, as in `* 23 EXISTS`. */
  number: number | null;
  values: ImapValue[];
}

export type UntaggedResponse = StatusResponse | DataResponse;
export type ImapResponse = ContinuationResponse | UntaggedResponse;
