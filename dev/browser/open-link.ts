import { LINK_PREFIX } from '@/constants/links';

/** Opens a link or a link path as a phone would. In a browser, the navigator follows only the address bar. */
export function openLink(link: string): void {
  location.assign(`/${link.replace(LINK_PREFIX, '')}`);
}
