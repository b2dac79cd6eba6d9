/** Works that have the same license and copyright lines. */
export interface LicenseNotice {
  names: string[];
  copyrights: string[];
}

export interface License {
  /** An SPDX identifier, or `Public-Domain`. */
  id: string;
  notices: LicenseNotice[];
  text: string;
}
