declare module 'emailjs-utf7' {
  export function imapDecode(text: string): string;
  export function imapEncode(text: string): string;
}
