import { inflate } from 'pako';

import { getChunkData, joinChunks, listChunks } from '../../../utils/pngChunks';
import type { ProfileExtraction } from './ProfileExtraction';

const COLOR_CHUNK_TYPES = ['iCCP', 'cICP', 'cHRM', 'gAMA', 'sRGB'];

export function isPngComplete(bytes: Uint8Array): boolean {
  return listChunks(bytes).some((chunk) => chunk.type === 'IEND');
}

export function extractPngProfile(bytes: Uint8Array): ProfileExtraction | undefined {
  const chunks = listChunks(bytes);
  const profileChunk = chunks.find((chunk) => chunk.type === 'iCCP');
  if (!profileChunk) {
    return undefined;
  }
  const data = getChunkData(profileChunk);
  // The compressed profile follows a null-terminated name and a one-byte compression method.
  const profileOffset = data.indexOf(0) + 2;
  const otherChunks = chunks.filter((chunk) => !COLOR_CHUNK_TYPES.includes(chunk.type));
  return {
    iccProfile: inflate(data.subarray(profileOffset)),
    untaggedImage: joinChunks(otherChunks),
  };
}
