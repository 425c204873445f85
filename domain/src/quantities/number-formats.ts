import { LOCALES, type Language } from '../language.ts';

type Format = (value: number) => string;

export interface NumberFormats {
  /** €1,063.73 */
  euro: Format;
  /** €1,064 */
  wholeEuro: Format;
  /** €1.20 or €1.2345 */
  price: Format;
  /** 1,040.5 */
  number: Format;
  /** 1,041 */
  whole: Format;
  /** 38.0 */
  oneDecimal: Format;
  /** 1,040.5 kg */
  kg: Format;
  /** 41.7% */
  percent: Format;
  /** 1040.5: a value as it stands in a text field. */
  editable: Format;
  decimalSign: string;
}

const made = new Map<Language, NumberFormats>();

function make(language: Language): NumberFormats {
  const digits = (least: number, most: number, options?: Intl.NumberFormatOptions): Format => {
    const format = new Intl.NumberFormat(LOCALES[language], {
      minimumFractionDigits: least,
      maximumFractionDigits: most,
      ...options,
    });
    // A value that rounds to nothing would otherwise print as "-0".
    return (value) => format.format(Math.abs(value) < 0.5 / 10 ** most ? 0 : value);
  };
  const currency = { style: 'currency', currency: 'EUR' } as const;
  const number = digits(0, 2);
  const oneDecimal = digits(1, 1);
  return {
    euro: digits(2, 2, currency),
    wholeEuro: digits(0, 0, currency),
    price: digits(2, 4, currency),
    number,
    whole: digits(0, 0),
    oneDecimal,
    kg: (value) => `${number(value)}\u00a0kg`,
    percent: (value) => `${oneDecimal(value)}%`,
    editable: digits(0, 4, { useGrouping: false }),
    decimalSign: oneDecimal(0).charAt(1),
  };
}

export function numberFormats(language: Language): NumberFormats {
  const formats = made.get(language) ?? make(language);
  made.set(language, formats);
  return formats;
}
