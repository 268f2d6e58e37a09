import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromiumLaunchOptions } from './chromium';
import { test } from './test';

const [WIDTH, HEIGHT, BAR_WIDTH] = [640, 480, 4];
/** EAN-13's seven modules for each digit of the right half, and the parity for each first digit. */
const RIGHT = [0x72, 0x66, 0x6c, 0x42, 0x5c, 0x4e, 0x50, 0x44, 0x48, 0x74];
const PARITY = 'OOOOOO OOEOEE OOEEOE OOEEEO OEOOEE OEEOOE OEEEOO OEOEOE OEOEEO OEEOEO'.split(' ');

const modules = (bits: number) => [...bits.toString(2).padStart(7, '0')];

function ean13Bars(code: string): string[] {
  const [first = 0, ...digits] = [...code].map(Number);
  const patterns = digits.map((digit, at) => {
    const right = RIGHT[digit]!;
    if (at >= 6) return modules(right);
    return PARITY[first]![at] === 'O' ? modules(right ^ 0x7f) : modules(right).reverse();
  });
  return [
    ...'101',
    ...patterns.slice(0, 6).flat(),
    ...'01010',
    ...patterns.slice(6).flat(),
    ...'101',
  ];
}

/** One grey frame of YUV4MPEG, which Chromium plays in a loop. */
function barcodeVideo(code: string): Buffer {
  const bars = ean13Bars(code);
  const left = (WIDTH - bars.length * BAR_WIDTH) / 2;
  const luma = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, pixel) => {
    const inBand = Math.abs(pixel / WIDTH - HEIGHT / 2) < 90;
    return inBand && bars[Math.floor(((pixel % WIDTH) - left) / BAR_WIDTH)] === '1' ? 16 : 235;
  });
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]);
}

/** A `test` whose browser has a camera that points at this EAN-13. */
export const testWithCameraOn = (code: string) =>
  test.extend({
    permissions: [['camera'], { scope: 'test' }],
    launchOptions: [
      async ({}, use) => {
        const folder = mkdtempSync(join(tmpdir(), 'recovery-camera-'));
        const video = join(folder, 'barcode.y4m');
        writeFileSync(video, barcodeVideo(code));
        const options = chromiumLaunchOptions();
        const camera = [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${video}`,
        ];
        await use({ ...options, args: [...options.args, ...camera] });
        rmSync(folder, { recursive: true });
      },
      { scope: 'worker' },
    ],
  });
