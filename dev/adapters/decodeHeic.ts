import { createReader } from 'exifreader/core';
import { heic } from 'exifreader/formats';
import { icc } from 'exifreader/groups';

import type { HeicRequest, HeicResponse } from './heicWorker';

const profileReader = createReader({ formats: [heic], groups: [icc] });

async function readColorSpace(bytes: Uint8Array): Promise<PredefinedColorSpace> {
  const tags = await profileReader.load(bytes);
  return tags.icc?.['ICC Description']?.description.includes('P3') ? 'display-p3' : 'srgb';
}

/** Chromium has no HEIC codec. Each call starts its own worker, whose memory is freed with it. */
export async function decodeHeic(bytes: Uint8Array): Promise<ImageData> {
  const request: HeicRequest = { bytes, colorSpace: await readColorSpace(bytes) };
  const worker = new Worker(new URL('./heicWorker', window.location.href));
  try {
    return await new Promise((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<HeicResponse>) =>
        data ? resolve(data) : reject(new Error('libheif could not decode the image'));
      worker.onerror = (event) => reject(new Error(`HEIC worker failed: ${event.message}`));
      worker.postMessage(request);
    });
  } finally {
    worker.terminate();
  }
}
