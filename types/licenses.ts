export interface LicenseNotice {
  name: string;
  /** An SPDX license expression. */
  license: string;
  text: string;
}
