import { concatBytes, createDataView, readAscii } from '../../../utils/byteArrays';
import type { ProfileExtraction } from './ProfileExtraction';

const MARKER_PREFIX = 0xff;
const MARKER_SIZE = 2;
const SEGMENT_HEADER_SIZE = 4;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

const ICC_SIGNATURE = 'ICC_PROFILE\0';
/** The signature is followed by the chunk's sequence number and the chunk count. */
const ICC_DATA_OFFSET = SEGMENT_HEADER_SIZE + ICC_SIGNATURE.length + 2;

/** Returns the segments before the first scan, and the remaining bytes. */
function splitJpeg(bytes: Uint8Array): { segments: Uint8Array[]; scanData: Uint8Array } {
  const view = createDataView(bytes);
  const segments: Uint8Array[] = [];
  let offset = MARKER_SIZE;
  while (offset + SEGMENT_HEADER_SIZE <= bytes.length) {
    const isPadding = bytes[offset] !== MARKER_PREFIX || bytes[offset + 1] === MARKER_PREFIX;
    if (isPadding) {
      offset += 1;
    } else if (bytes[offset + 1] === START_OF_SCAN) {
      break;
    } else {
      const endOffset = offset + MARKER_SIZE + view.getUint16(offset + MARKER_SIZE);
      segments.push(bytes.subarray(offset, endOffset));
      offset = endOffset;
    }
  }
  return { segments, scanData: bytes.subarray(offset) };
}

/** The end marker need not be last: motion photos and gain maps are appended after it. */
export function isJpegComplete(bytes: Uint8Array): boolean {
  const { scanData } = splitJpeg(bytes);
  let index = scanData.lastIndexOf(END_OF_IMAGE);
  while (index > 0 && scanData[index - 1] !== MARKER_PREFIX) {
    index = scanData.lastIndexOf(END_OF_IMAGE, index - 1);
  }
  return index > 0;
}

function isIccSegment(segment: Uint8Array): boolean {
  return readAscii(segment, SEGMENT_HEADER_SIZE, ICC_SIGNATURE.length) === ICC_SIGNATURE;
}

export function extractJpegProfile(bytes: Uint8Array): ProfileExtraction | undefined {
  const { segments, scanData } = splitJpeg(bytes);
  const iccSegments = segments.filter(isIccSegment);
  if (iccSegments.length === 0) {
    return undefined;
  }
  const otherSegments = segments.filter((segment) => !isIccSegment(segment));
  return {
    iccProfile: concatBytes(iccSegments.map((segment) => segment.subarray(ICC_DATA_OFFSET))),
    untaggedImage: concatBytes([bytes.subarray(0, MARKER_SIZE), ...otherSegments, scanData]),
  };
}
