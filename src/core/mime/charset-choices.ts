interface CharsetChoice {
  /** The value to pass as `charsetOverride`. */
  charset: string;
  label: string;
}

/** The encodings to offer for text that does not decode. */
export const CHARSET_CHOICES: readonly CharsetChoice[] = [
  { charset: 'utf-8', label: 'Unicode (UTF-8)' },
  { charset: 'windows-1252', label: 'Western (Windows)' },
  { charset: 'iso-8859-15', label: 'Western (ISO)' },
  { charset: 'macintosh', label: 'Western (Mac)' },
  { charset: 'windows-1256', label: 'Arabic' },
  { charset: 'windows-1257', label: 'Baltic' },
  { charset: 'windows-1250', label: 'Central European (Windows)' },
  { charset: 'iso-8859-2', label: 'Central European (ISO)' },
  { charset: 'gb18030', label: 'Chinese, Simplified' },
  { charset: 'big5', label: 'Chinese, Traditional' },
  { charset: 'windows-1251', label: 'Cyrillic (Windows)' },
  { charset: 'koi8-r', label: 'Cyrillic (KOI8-R)' },
  { charset: 'koi8-u', label: 'Cyrillic (KOI8-U)' },
  { charset: 'windows-1253', label: 'Greek (Windows)' },
  { charset: 'iso-8859-7', label: 'Greek (ISO)' },
  { charset: 'windows-1255', label: 'Hebrew' },
  { charset: 'shift_jis', label: 'Japanese (Shift JIS)' },
  { charset: 'euc-jp', label: 'Japanese (EUC)' },
  { charset: 'iso-2022-jp', label: 'Japanese (ISO-2022-JP)' },
  { charset: 'euc-kr', label: 'Korean' },
  { charset: 'windows-874', label: 'Thai' },
  { charset: 'windows-1254', label: 'Turkish' },
  { charset: 'windows-1258', label: 'Vietnamese' },
];
