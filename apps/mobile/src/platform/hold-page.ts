/** Only a browser can leave a screen without the navigator's knowledge. */
export const holdPage: (onBack: () => boolean) => () => void = () => () => {};
