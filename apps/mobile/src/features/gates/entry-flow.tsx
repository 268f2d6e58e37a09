import type { User } from '@recovery/contract';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState } from 'react';
import { SignInScreen } from './sign-in/sign-in-screen';
import { WelcomeScreen } from './welcome/welcome-screen';

// On the web, Google's window comes back to this app signed out, and hands its answer over here.
maybeCompleteAuthSession();

/** The age gate and Sign in. A member whose session has ended has passed the first already. */
export default function EntryFlow({ returning }: { returning?: User }) {
  const [birthYear, setBirthYear] = useState(returning?.birthYear);
  const [agePassed, setAgePassed] = useState(returning !== undefined);

  if (agePassed && birthYear !== undefined) {
    return (
      <SignInScreen
        birthYear={birthYear}
        returning={returning}
        onBack={() => setAgePassed(false)}
      />
    );
  }
  return (
    <WelcomeScreen
      initialYear={birthYear}
      onAdult={(year) => {
        setBirthYear(year);
        setAgePassed(true);
      }}
    />
  );
}
