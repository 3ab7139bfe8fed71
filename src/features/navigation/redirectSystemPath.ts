const INVITE_LINK_PATTERN = /^twoglow:\/*invite/i;

/**
 * expo-router passes each link from outside the app through this function. `/invite` uploads the
 * story as it opens, so a link leads to the screen that offers it.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return INVITE_LINK_PATTERN.test(path) ? '/partner' : path;
}
