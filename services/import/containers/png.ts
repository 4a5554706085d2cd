import { inflate } from 'pako';

import { concatBytes, createDataView, readAscii } from '../../../utils/byteArrays';
import type { ProfileExtraction } from './ProfileExtraction';

const SIGNATURE_SIZE = 8;
const CHUNK_HEADER_SIZE = 8;
const CRC_SIZE = 4;
const COLOR_CHUNK_TYPES = ['iCCP', 'cICP', 'cHRM', 'gAMA', 'sRGB'];

interface Chunk {
  type: string;
  /** Includes the header and the CRC. */
  bytes: Uint8Array;
}

function listChunks(bytes: Uint8Array): Chunk[] {
  const view = createDataView(bytes);
  const chunks: Chunk[] = [];
  let offset = SIGNATURE_SIZE;
  while (offset + CHUNK_HEADER_SIZE + CRC_SIZE <= bytes.length) {
    const endOffset = offset + CHUNK_HEADER_SIZE + view.getUint32(offset) + CRC_SIZE;
    const type = readAscii(bytes, offset + 4, 4);
    if (!/^[A-Za-z]{4}$/.test(type)) {
      break;
    }
    chunks.push({ type, bytes: bytes.subarray(offset, endOffset) });
    offset = endOffset;
  }
  return chunks;
}

export function isPngComplete(bytes: Uint8Array): boolean {
  return listChunks(bytes).some((chunk) => chunk.type === 'IEND');
}

export function extractPngProfile(bytes: Uint8Array): ProfileExtraction | undefined {
  const chunks = listChunks(bytes);
  const profileChunk = chunks.find((chunk) => chunk.type === 'iCCP');
  if (!profileChunk) {
    return undefined;
  }
  const data = profileChunk.bytes.subarray(CHUNK_HEADER_SIZE, -CRC_SIZE);
  // The compressed profile follows a null-terminated name and a one-byte compression method.
  const profileOffset = data.indexOf(0) + 2;
  const otherChunks = chunks.filter((chunk) => !COLOR_CHUNK_TYPES.includes(chunk.type));
  return {
    iccProfile: inflate(data.subarray(profileOffset)),
    untaggedImage: concatBytes([
      bytes.subarray(0, SIGNATURE_SIZE),
      ...otherChunks.map((chunk) => chunk.bytes),
    ]),
  };
}
