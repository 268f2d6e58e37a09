import { describe, expect, it } from 'vitest';
import { barcodeKeys } from './barcode';

describe('barcodeKeys', () => {
  it.each(['016000275287', '0016000275287', '00016000275287', '16000275287', '0 16000-27528 7'])(
    'gives %s the same key as its other forms',
    (code) => expect(barcodeKeys(code)).toEqual(['00016000275287']),
  );

  it.each([
    ['03441507', '00034000004157'],
    ['3441507', '00034000004157'],
    ['04252614', '00042100005264'],
    ['01234531', '00012300000451'],
    ['01234543', '00012340000053'],
    ['01234565', '00012345000065'],
  ])('expands the UPC-E %s first', (code, key) => expect(barcodeKeys(code)[0]).toBe(key));

  it('offers both readings of eight digits that pass as UPC-E and EAN-8', () => {
    expect(barcodeKeys('01234565')).toEqual(['00012345000065', '00000001234565']);
  });

  it('pads an EAN-8', () => expect(barcodeKeys('96385074')).toEqual(['00000096385074']));

  it.each(['', '123', '016000275288', '00000000', 'abcdefgh', '1.6E+10', '000016000275287'])(
    'refuses "%s"',
    (code) => expect(barcodeKeys(code)).toEqual([]),
  );
});
