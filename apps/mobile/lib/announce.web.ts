// react-native-web's announcements do nothing, so the page keeps a live region of its own.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; opacity: 0';

export function announce(message: string): void {
  region.replaceChildren(message);
}

/** A browser does not tell. */
export const isScreenReaderOn = async (): Promise<boolean> => false;
