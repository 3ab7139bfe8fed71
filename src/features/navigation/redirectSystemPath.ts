/** The router's own `location`, a pairing link and the widgets' links. */
const ALLOWED_LINK_PATTERNS = [
  /^\/\w/,
  /^twoglow:\/\/pair(#|$)/i,
  /^twoglow:\/\/(plans|premium|countdown\/[\w-]+)$/,
];

/**
 * expo-router passes each link through this function. Other links lead to Home, because opening a
 * route can have an effect: `/invite` uploads the story.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return ALLOWED_LINK_PATTERNS.some((pattern) => pattern.test(path)) ? path : '/';
}
