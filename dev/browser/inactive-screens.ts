import { enableScreens } from 'react-native-screens';

/**
 * Hides inactive screens but keeps their layout, as a phone does. With React Navigation's `display: none`,
 * FlashList measures every row as 0 points tall and renders the whole list.
 */
export function hideInactiveScreens(): void {
  enableScreens();
  const style = document.createElement('style');
  style.textContent = '#root div[style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
