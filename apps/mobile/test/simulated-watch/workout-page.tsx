import { MINUTE } from '@recovery/core';
import { useState } from 'react';
import { TextInput } from 'react-native';
import type { WorkoutMessage } from '@/features/watch/messages';
import { colours, Line, WatchButton } from './parts';

export function beginWorkout(healthKitType: number): WorkoutMessage {
  const start = Date.now();
  return {
    type: 'workout',
    id: crypto.randomUUID(),
    healthKitType,
    start,
    end: start,
    heartRate: [],
  };
}

/** The workout up to now, with this heart rate in each minute that has passed since. */
function extended(workout: WorkoutMessage, bpm: number): WorkoutMessage {
  const end = Date.now();
  const length = Math.floor(end / MINUTE) - Math.floor(workout.start / MINUTE);
  const heartRate = Array.from({ length }, (_, minute) => workout.heartRate[minute] ?? bpm);
  return { ...workout, end, heartRate };
}

interface Props {
  begun: WorkoutMessage;
  /** With no workout when it is discarded. */
  onDone(workout?: WorkoutMessage): void;
}

/** The twin of WorkoutView.swift. A field stands in for the sensor. */
export function WorkoutPage({ begun, onDone }: Props) {
  const [workout, setWorkout] = useState(begun);
  const [bpm, setBpm] = useState(0);
  const [running, setRunning] = useState(true);

  function sense(text: string) {
    setWorkout(extended(workout, bpm));
    setBpm(Number(text) || 0);
  }

  function stop() {
    setWorkout(extended(workout, bpm));
    setRunning(false);
  }

  return running ? (
    <>
      <Line size={24} colour={colours.accent}>
        {bpm ? `${bpm} bpm` : 'Finding heart rate'}
      </Line>
      <WatchButton label="Stop" onPress={stop} />
      <TextInput
        aria-label="Sensor"
        placeholder="Sensor"
        onChangeText={sense}
        style={{ color: colours.text, textAlign: 'center' }}
      />
    </>
  ) : (
    <>
      <Line size={24}>{Math.round((workout.end - workout.start) / MINUTE)} min</Line>
      <WatchButton label="Save" onPress={() => onDone(workout)} />
      <WatchButton label="Discard" onPress={() => onDone()} />
    </>
  );
}
