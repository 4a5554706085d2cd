export interface ProfileExtraction {
  iccProfile: Uint8Array;
  /** The same image with no colour information, which Skia decodes without converting it. */
  untaggedImage: Uint8Array;
}
