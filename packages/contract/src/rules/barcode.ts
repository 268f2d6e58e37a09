const GTIN_LENGTH = 14;
const SHORT_CODE_LENGTH = 8;

/**
 * The GTIN-14s that a scanned or typed code may stand for, likeliest first; empty when it is not a
 * barcode. Eight digits can be both a UPC-E and an EAN-8, so they may give two.
 */
export function barcodeKeys(text: string): string[] {
  const digits = text.replace(/[\s-]/g, '');
  // Scanners and spreadsheets add and drop leading zeros.
  if (!/^\d{6,14}$/.test(digits) || Number(digits) === 0) return [];
  const expanded =
    digits.length <= SHORT_CODE_LENGTH ? expandUpcE(digits.padStart(SHORT_CODE_LENGTH, '0')) : [];
  return [...expanded, digits].map((code) => code.padStart(GTIN_LENGTH, '0')).filter(checksOut);
}

/** The UPC-A behind a UPC-E, whose seventh digit says where zeros were left out. */
function expandUpcE(code: string): string[] {
  if (!/^[01]/.test(code)) return [];
  const marker = Number(code[6]);
  const check = code.slice(7);
  if (marker <= 2) return [`${code.slice(0, 3)}${marker}0000${code.slice(3, 6)}${check}`];
  if (marker >= 5) return [`${code.slice(0, 6)}0000${marker}${check}`];
  return [`${code.slice(0, marker + 1)}00000${code.slice(marker + 1, 6)}${check}`];
}

function checksOut(gtin: string): boolean {
  const sum = [...gtin].reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 1 : 3), 0);
  return sum % 10 === 0;
}
