// The watch app's pages and messages in React Native, for browser tests. No build includes it.
import { useState } from 'react';
import { AppRegistry, ScrollView, View } from 'react-native';
import type { WorkoutMessage } from '@/features/watch/messages';
import { useNow } from '@/platform/clock';
import type { Glance } from '@/platform/widget/glance';
import { colours, Line, WatchButton } from './parts';
import { usePhone } from './use-phone';
import { beginWorkout, WorkoutPage } from './workout-page';

function GlancePages({ glances }: { glances: Glance[] }) {
  const now = useNow();
  const glance = glances.filter(({ from }) => from <= now).at(-1) ?? glances[0];
  if (!glance?.figures.length) return <Line>{glance?.message ?? 'Open app'} on your iPhone</Line>;
  return glance.figures.map(({ label, value, note, colour }) => (
    <View key={label} role="region" aria-label={label}>
      <Line colour={colours.textSecondary}>{glance.heading}</Line>
      <Line>{label}</Line>
      <Line size={48} colour={colour}>
        {value}
      </Line>
      <Line>{note}</Line>
    </View>
  ));
}

function Pages() {
  const { state, waiting, keep } = usePhone();
  const [begun, setBegun] = useState<WorkoutMessage>();

  function finish(workout?: WorkoutMessage) {
    if (workout) keep(workout);
    setBegun(undefined);
  }

  if (begun) return <WorkoutPage begun={begun} onDone={finish} />;
  return (
    <>
      <GlancePages glances={state?.glances ?? []} />
      {!!state?.activities.length && <Line>Start Workout</Line>}
      {state?.activities.map(({ label, healthKitType }) => (
        <WatchButton
          key={label}
          label={label}
          onPress={() => setBegun(beginWorkout(healthKitType))}
        />
      ))}
      {waiting > 0 && <Line>{waiting} saved, waiting for your iPhone</Line>}
    </>
  );
}

function Watch() {
  return (
    <ScrollView
      style={{ backgroundColor: colours.canvas }}
      contentContainerStyle={{ padding: 8, gap: 12 }}
    >
      <Pages />
    </ScrollView>
  );
}

localStorage.setItem('watch/paired', 'yes');
AppRegistry.registerComponent('watch', () => Watch);
AppRegistry.runApplication('watch', { rootTag: document.getElementById('watch') });
