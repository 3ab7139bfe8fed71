import { getCountdownPath } from '../../domain/countdownPath';

/** `path` is a route, with its leading slash. */
function getAppUrl(path: string): string {
  return `twoglow:/${path}`;
}

export const HOME_URL = getAppUrl('/');
export const PLANS_URL = getAppUrl('/plans');
export const PREMIUM_URL = getAppUrl('/premium');

export function getCountdownUrl(targetId: string): string {
  return getAppUrl(getCountdownPath(targetId));
}
