const stillness = '@media (prefers-reduced-motion: reduce) { * { transition: none !important } }';

/** Paper's ripple spreads by a CSS transition, whatever the member has asked of their system. */
export const MotionStyles = () => <style>{stillness}</style>;
