import { palettes } from '@/theme/colors';
import type { WidgetFrame } from '../../../modules/score-widget';
import type { Glance } from './glance';

const COLUMNS = ['recovery', 'strain', 'sleep'];

/** A glance as the text and colour of each view in the widget's layout. */
export function androidFrame({ from, heading, message, figures }: Glance): WidgetFrame {
  const { text, textSecondary } = palettes.dark;
  if (figures.length === 0) return { from, views: { message: { text: message, colour: text } } };
  const views: WidgetFrame['views'] = { heading: { text: heading, colour: textSecondary } };
  figures.forEach(({ label, value, note, colour }, index) => {
    views[`${COLUMNS[index]}_label`] = { text: label, colour: textSecondary };
    views[`${COLUMNS[index]}_value`] = { text: value, colour };
    views[`${COLUMNS[index]}_note`] = { text: note, colour: textSecondary };
  });
  return { from, views };
}
