/** Recorded with each consent. Change it whenever a consent text or the privacy notice changes. */
export const CONSENT_VERSION = '2027-01-10';
