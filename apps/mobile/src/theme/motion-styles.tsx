/** On a phone the system draws the press itself. */
export const MotionStyles = () => null;
