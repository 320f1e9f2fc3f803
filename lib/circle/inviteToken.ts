import type { Parser } from '@/lib/input/parseResult';

const GROUP = '([0-9a-z]{4})';
const BARE_TOKEN_PATTERN = new RegExp(`^${GROUP.repeat(4)}$`, 'i');
const EMBEDDED_TOKEN_PATTERN = new RegExp(`\\b${GROUP}-${GROUP}-${GROUP}-${GROUP}\\b`, 'i');

/** Reads a typed code, or finds it in a pasted link or message. The server resolves look-alike characters. */
export const parseInviteToken: Parser<string> = (text) => {
  const match = BARE_TOKEN_PATTERN.exec(text.replace(/[\s.\-–—]/g, '')) ?? EMBEDDED_TOKEN_PATTERN.exec(text);
  return match ? { value: match.slice(1).join('-').toUpperCase() } : { error: 'incomplete_invite_code' };
};
