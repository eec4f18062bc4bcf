import type {
  Photo,
  PhotoPicker,
  PhotoPickResult,
  RecognizedLine,
  TextRecognizer,
} from '../../src/services/device';

const WIDTH = 780;
const HEIGHT = 1200;
const LINE_HEIGHT = 46;

function createLine(
  text: string,
  left: number,
  top: number,
  width: number,
): Required<RecognizedLine> {
  return {text, frame: {left, top, width, height: LINE_HEIGHT}};
}

const SAMPLE_LINES = [
  createLine('9:41', 56, 24, 68),
  createLine('+1 (202) 555-0143', 245, 170, 290),
  createLine('E-ZPass: You have an unpaid', 64, 340, 470),
  createLine('toll of $6.99. Pay within 12', 64, 392, 430),
  createLine('hours to avoid a $50 late fee', 64, 444, 460),
  createLine('and license suspension:', 64, 496, 390),
  createLine('https://ezpass-', 64, 548, 245),
  createLine('tollpay.example/bill', 64, 600, 315),
  createLine('Text Message', 72, 1097, 215),
];

const SCREENSHOT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" font-family="sans-serif" font-size="34">
<rect width="100%" height="100%" fill="#fff"/>
<rect width="100%" height="244" fill="#f3f3f6"/>
<circle cx="390" cy="112" r="44" fill="#a4a9b4"/>
<rect x="32" y="314" width="540" height="360" rx="36" fill="#e9e9eb"/>
<rect x="40" y="1082" width="700" height="76" rx="38" fill="none" stroke="#c7c7cc" stroke-width="2"/>
${SAMPLE_LINES.map(({text, frame}) => `<text x="${frame.left}" y="${frame.top + 35}" textLength="${frame.width}" lengthAdjust="spacingAndGlyphs">${text}</text>`).join('')}
</svg>`;

const SAMPLE_PHOTO: Photo = {
  uri: `data:image/svg+xml,${encodeURIComponent(SCREENSHOT_SVG)}`,
  width: WIDTH,
  height: HEIGHT,
};

/** Picks a drawn screenshot of a toll scam until `result` is replaced. */
export function createFakePhotoPicker(): PhotoPicker & {
  result: PhotoPickResult;
} {
  return {
    result: {status: 'picked', photo: SAMPLE_PHOTO},
    pickPhoto() {
      return Promise.resolve(this.result);
    },
  };
}

/** Returns the lines of the drawn screenshot until `lines` is replaced. */
export function createFakeTextRecognizer(): TextRecognizer & {
  lines: RecognizedLine[];
} {
  return {
    lines: SAMPLE_LINES,
    recognizeLines() {
      return Promise.resolve(this.lines);
    },
  };
}
