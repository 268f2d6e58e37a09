import { createWidget } from 'expo-widgets';
import type { Glance } from './glance';
import { IosLayout, iosTimeline } from './ios-layout';

// The name is the one in app.config.ts.
const widget = createWidget('Scores', IosLayout);

export async function showOnWidget(glances: Glance[]): Promise<void> {
  widget.updateTimeline(iosTimeline(glances));
}
