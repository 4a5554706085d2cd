import { createDataView, readAscii } from '../../../utils/byteArrays';

const BOX_HEADER_SIZE = 8;
const LARGE_BOX_HEADER_SIZE = 16;
const SIZE_TO_END_OF_FILE = 0;
const SIZE_IN_64_BITS = 1;

function readBoxSize(view: DataView, offset: number): number {
  const size = view.getUint32(offset);
  if (size === SIZE_TO_END_OF_FILE) {
    return view.byteLength - offset;
  }
  if (size === SIZE_IN_64_BITS) {
    const sizeOffset = offset + BOX_HEADER_SIZE;
    return view.getUint32(sizeOffset) * 2 ** 32 + view.getUint32(sizeOffset + 4);
  }
  return size;
}

/** Whether the `mdat` box, which holds the coded image, ends within the file. */
export function isHeicComplete(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  let offset = 0;
  while (offset + LARGE_BOX_HEADER_SIZE <= bytes.length) {
    const endOffset = offset + Math.max(BOX_HEADER_SIZE, readBoxSize(view, offset));
    if (readAscii(bytes, offset + 4, 4) === 'mdat') {
      return endOffset <= bytes.length;
    }
    offset = endOffset;
  }
  return false;
}
