export { wash, zoneRoles, type ColorRole, type Colors } from './colors';
export { contentWidths, flexible, radius, space, touchTarget } from './metrics';
export { fonts, textStyles, type TextVariant } from './typography';
export { useColors } from './use-colors';
export { useLayout } from './use-layout';
