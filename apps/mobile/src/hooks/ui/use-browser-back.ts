/**
 * Lets the browser's Back button call `goBack`, up to `steps` times; the caller that mounted last
 * goes first. A phone's own button and gesture reach the navigator and the modals without this.
 */
export const useBrowserBack: (steps: number, goBack: () => void) => void = () => {};
