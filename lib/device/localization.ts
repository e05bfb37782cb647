export interface LocalizationService {
  /** BCP 47 tags, most preferred first. */
  getLocales(): string[];
  /** An IANA name. */
  getTimeZone(): string;
}
