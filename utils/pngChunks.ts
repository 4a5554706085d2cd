import { buf as computeCrc32 } from 'crc-32';

import { concatBytes, createDataView, readAscii } from './byteArrays';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const LENGTH_SIZE = 4;
const TYPE_SIZE = 4;
const HEADER_SIZE = LENGTH_SIZE + TYPE_SIZE;
const CRC_SIZE = 4;

export interface PngChunk {
  type: string;
  /** Includes the header and the CRC. */
  bytes: Uint8Array;
}

export function listChunks(png: Uint8Array): PngChunk[] {
  const view = createDataView(png);
  const chunks: PngChunk[] = [];
  let offset = SIGNATURE.length;
  while (offset + HEADER_SIZE + CRC_SIZE <= png.length) {
    const endOffset = offset + HEADER_SIZE + view.getUint32(offset) + CRC_SIZE;
    const type = readAscii(png, offset + LENGTH_SIZE, TYPE_SIZE);
    if (!/^[A-Za-z]{4}$/.test(type)) {
      break;
    }
    chunks.push({ type, bytes: png.subarray(offset, endOffset) });
    offset = endOffset;
  }
  return chunks;
}

export function getChunkData({ bytes }: PngChunk): Uint8Array {
  return bytes.subarray(HEADER_SIZE, -CRC_SIZE);
}

export function createChunk(type: string, data: Uint8Array): PngChunk {
  const bytes = new Uint8Array(HEADER_SIZE + data.length + CRC_SIZE);
  const view = createDataView(bytes);
  view.setUint32(0, data.length);
  bytes.set(new TextEncoder().encode(type), LENGTH_SIZE);
  bytes.set(data, HEADER_SIZE);
  view.setInt32(HEADER_SIZE + data.length, computeCrc32(bytes.subarray(LENGTH_SIZE, -CRC_SIZE)));
  return { type, bytes };
}

export function joinChunks(chunks: readonly PngChunk[]): Uint8Array {
  return concatBytes([SIGNATURE, ...chunks.map((chunk) => chunk.bytes)]);
}
